import type { ReactNode } from 'react';
import { StatusBar, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { IconButton } from '../../../design-system/components/IconButton';
import { Column, Row } from '../../../design-system/components/Layout';
import { Text } from '../../../design-system/components/Text';
import { useTheme } from '../../../design-system/theme';
import { radius } from '../../../design-system/tokens/radius';
import { space } from '../../../design-system/tokens/spacing';
import { useWords } from '../../../hooks/useWords';

interface Props {
  torch: boolean;
  onTorch(torch: boolean): void;
  onClose(): void;
  /** The camera's picture. */
  children: ReactNode;
}

export function Viewfinder({
  torch,
  onTorch,
  onClose,
  children,
}: Props): ReactNode {
  const { colors } = useTheme();
  const { t } = useWords();
  const { top } = useSafeAreaInsets();
  return (
    <Column fill style={{ backgroundColor: colors.camera }}>
      <StatusBar barStyle="light-content" />
      {children}
      <View style={[styles.frame, { borderColor: colors.ink.onHeroGold }]} />
      <Row
        style={[
          styles.controls,
          { top: top + space.md, backgroundColor: colors.cameraScrim },
        ]}
      >
        <IconButton
          variant="filled"
          icon="close"
          label={t('common.close')}
          onPress={onClose}
        />
        <Column fill>
          <Text variant="label" ink="onAction" align="center" role="heading">
            {t('scanner.aim')}
          </Text>
        </Column>
        <IconButton
          variant="filled"
          icon={torch ? 'torchOff' : 'torch'}
          label={t(torch ? 'scanner.torchOff' : 'scanner.torchOn')}
          onPress={() => onTorch(!torch)}
        />
      </Row>
    </Column>
  );
}

const styles = StyleSheet.create({
  frame: {
    position: 'absolute',
    top: '28%',
    alignSelf: 'center',
    width: '76%',
    height: 160,
    borderWidth: 3,
    borderRadius: radius.hero,
    pointerEvents: 'none',
  },
  controls: {
    position: 'absolute',
    left: space.md,
    right: space.md,
    padding: space.sm,
    borderRadius: radius.card,
  },
});
