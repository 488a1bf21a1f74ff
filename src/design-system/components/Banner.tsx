import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Icon, type IconName } from '../icons/Icon';
import { useTheme } from '../theme';
import type { Status } from '../tokens/colors';
import { radius } from '../tokens/radius';
import { space } from '../tokens/spacing';
import { useAnnouncement } from '../useAnnouncement';
import { Button, type ButtonProps } from './Button';
import { Column, Row } from './Layout';
import { Text } from './Text';

const ICONS: Record<Status, IconName> = {
  success: 'done',
  warning: 'warning',
  error: 'error',
  info: 'info',
  neutral: 'info',
};

interface Props {
  status: Status;
  text: string;
  icon?: IconName;
  action?: ButtonProps;
}

export function Banner({
  status,
  text,
  icon = ICONS[status],
  action,
}: Props): ReactNode {
  const { colors } = useTheme();
  useAnnouncement(status === 'error' ? text : undefined);
  return (
    <Column
      gap="sm"
      style={[styles.banner, { backgroundColor: colors.tints[status] }]}
    >
      <Row align="flex-start">
        <Icon name={icon} ink={status} size={18} />
        <Text
          variant="label"
          ink={status}
          role={status === 'error' ? 'alert' : undefined}
        >
          {text}
        </Text>
      </Row>
      {action && <Button variant="outline" {...action} />}
    </Column>
  );
}

const styles = StyleSheet.create({
  banner: { borderRadius: radius.control, padding: space.md },
});
