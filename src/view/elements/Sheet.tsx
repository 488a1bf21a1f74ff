import {
  BottomSheetBackdrop,
  BottomSheetModal,
  BottomSheetScrollView,
  useBottomSheet,
  type BottomSheetBackdropProps,
} from '@gorhom/bottom-sheet';
import { useEffect, useRef, type ReactNode } from 'react';
import { BackHandler, Keyboard, Platform, StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { create } from 'zustand';
import { IconButton } from '../../design-system/components/IconButton';
import { Column, Row } from '../../design-system/components/Layout';
import { Text } from '../../design-system/components/Text';
import { useTheme } from '../../design-system/theme';
import { radius } from '../../design-system/tokens/radius';
import { space } from '../../design-system/tokens/spacing';
import { useWords } from '../../hooks/useWords';

const useIsSheetOpen = create(() => false);

/** Keeps screen readers out of what an open sheet covers. */
export function BehindSheets({ children }: { children: ReactNode }): ReactNode {
  return (
    <Column fill collapsable={false} aria-hidden={useIsSheetOpen()}>
      {children}
    </Column>
  );
}

function Scrim(props: BottomSheetBackdropProps): ReactNode {
  const { t } = useWords();
  return (
    <BottomSheetBackdrop
      {...props}
      appearsOnIndex={0}
      disappearsOnIndex={-1}
      opacity={0.6}
      accessibilityLabel={t('common.cancel')}
      accessibilityHint={t('common.close')}
    />
  );
}

/** Also closes the sheet itself, which stays on screen if the window changes size while it leaves. */
function CloseButton({ onClose }: { onClose(): void }): ReactNode {
  const { t } = useWords();
  const sheet = useBottomSheet();

  function close(): void {
    sheet.forceClose();
    onClose();
  }
  return <IconButton icon="close" label={t('common.close')} onPress={close} />;
}

function useAndroidBack(onBack: () => void): void {
  useEffect(() => {
    if (Platform.OS !== 'android') {
      return undefined;
    }
    const listener = BackHandler.addEventListener('hardwareBackPress', () => {
      onBack();
      return true;
    });
    return () => listener.remove();
  }, [onBack]);
}

interface Props {
  title: string;
  onClose(): void;
  children: ReactNode;
}

/** Shown for as long as it is mounted. Its content is drawn above the navigator, and cannot use its hooks. */
export function Sheet({ title, onClose, children }: Props): ReactNode {
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  const sheet = useRef<BottomSheetModal>(null);
  useAndroidBack(onClose);
  useEffect(() => {
    Keyboard.dismiss();
    sheet.current?.present();
    useIsSheetOpen.setState(true);
    return () => useIsSheetOpen.setState(false);
  }, []);

  return (
    <BottomSheetModal
      ref={sheet}
      onDismiss={onClose}
      accessible={false}
      topInset={insets.top + space.md}
      backdropComponent={Scrim}
      backgroundStyle={{
        backgroundColor: colors.raised,
        borderRadius: radius.sheet,
      }}
      handleIndicatorStyle={{ backgroundColor: colors.fieldBorder }}
    >
      <BottomSheetScrollView>
        <Column
          gap="md"
          onAccessibilityEscape={onClose}
          style={[styles.content, { paddingBottom: insets.bottom + space.xl }]}
        >
          <Row justify="space-between">
            <Text variant="screenTitle" role="heading">
              {title}
            </Text>
            <CloseButton onClose={onClose} />
          </Row>
          {children}
        </Column>
      </BottomSheetScrollView>
    </BottomSheetModal>
  );
}

const styles = StyleSheet.create({ content: { paddingHorizontal: 20 } });
