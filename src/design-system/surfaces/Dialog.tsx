import type { ReactNode } from 'react';
import { Modal, ScrollView, StyleSheet } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import { Button, type Action, type ButtonProps } from '../components/Button';
import { IconTile } from '../components/IconTile';
import { Column, Row } from '../components/Layout';
import { Text } from '../components/Text';
import type { IconName } from '../icons/Icon';
import { useTheme } from '../theme';
import { radius } from '../tokens/radius';
import { space } from '../tokens/spacing';

interface Props {
  icon: IconName;
  title: string;
  text: string;
  cancel: Action;
  confirm: ButtonProps;
  children?: ReactNode;
}

/** Shown for as long as it is mounted. */
export function Dialog({
  icon,
  title,
  text,
  cancel,
  confirm,
  children,
}: Props): ReactNode {
  const { colors } = useTheme();
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      animationType="fade"
      onRequestClose={cancel.onPress}
    >
      <KeyboardAvoidingView
        behavior="padding"
        style={[styles.scrim, { backgroundColor: colors.scrim }]}
      >
        <ScrollView
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={styles.centre}
        >
          <Column
            gap="lg"
            style={[styles.dialog, { backgroundColor: colors.raised }]}
          >
            <Column gap="sm" align="center">
              <IconTile
                icon={icon}
                status={confirm.variant === 'danger' ? 'error' : 'info'}
                size={56}
              />
              <Text variant="heading" align="center" role="heading">
                {title}
              </Text>
              <Text ink="second" align="center">
                {text}
              </Text>
            </Column>
            {children}
            <Row wrap>
              <Button grow variant="outline" {...cancel} />
              <Button grow {...confirm} />
            </Row>
          </Column>
        </ScrollView>
      </KeyboardAvoidingView>
    </Modal>
  );
}

const styles = StyleSheet.create({
  scrim: { flex: 1 },
  centre: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    padding: space.lg,
  },
  dialog: {
    width: '100%',
    maxWidth: 340,
    borderRadius: radius.hero,
    padding: space.xl,
  },
});
