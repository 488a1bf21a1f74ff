import {
  createContext,
  useContext,
  useEffect,
  useState,
  type ReactNode,
} from 'react';
import { StyleSheet } from 'react-native';
import { KeyboardStickyView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Button, type Action } from '../components/Button';
import { Column, Row } from '../components/Layout';
import { Text } from '../components/Text';
import { useTheme } from '../theme';
import { elevation } from '../tokens/elevation';
import { radius } from '../tokens/radius';
import { space, TAB_BAR_HEIGHT } from '../tokens/spacing';
import { useAnnouncement } from '../useAnnouncement';

const TO_READ_MS = 3500;
const TO_ACT_MS = 10_000;

interface Toast {
  text: string;
  action?: Action;
}

const ToastContext = createContext<(toast: Toast) => void>(() => {});

export function useToast(): (toast: Toast) => void {
  return useContext(ToastContext);
}

/** Shows one toast at a time, above the tab bar or the keyboard. */
export function ToastHost({ children }: { children: ReactNode }): ReactNode {
  const { colors } = useTheme();
  const bottom =
    Math.max(useSafeAreaInsets().bottom, space.md) + TAB_BAR_HEIGHT + space.md;
  const [toast, setToast] = useState<Toast | null>(null);
  useAnnouncement(toast?.text);
  useEffect(() => {
    const timer = toast
      ? setTimeout(() => setToast(null), toast.action ? TO_ACT_MS : TO_READ_MS)
      : undefined;
    return () => clearTimeout(timer);
  }, [toast]);

  function act(): void {
    setToast(null);
    toast?.action?.onPress();
  }

  return (
    <ToastContext value={setToast}>
      {children}
      {toast && (
        <KeyboardStickyView
          offset={{ opened: bottom - space.sm }}
          style={[styles.place, { bottom }, !toast.action && styles.inert]}
        >
          <Row
            style={[
              styles.toast,
              { backgroundColor: colors.raised, borderColor: colors.ink.link },
            ]}
          >
            <Column fill>
              <Text variant="label" role="alert">
                {toast.text}
              </Text>
            </Column>
            {toast.action && (
              <Button label={toast.action.label} onPress={act} />
            )}
          </Row>
        </KeyboardStickyView>
      )}
    </ToastContext>
  );
}

const styles = StyleSheet.create({
  place: { position: 'absolute', left: space.md, right: space.md },
  inert: { pointerEvents: 'none' },
  toast: {
    minHeight: 60,
    borderRadius: radius.card,
    borderWidth: 1,
    paddingVertical: space.sm,
    paddingLeft: space.lg,
    paddingRight: space.sm,
    boxShadow: elevation.floating,
  },
});
