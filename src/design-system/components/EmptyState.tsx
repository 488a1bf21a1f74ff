import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import type { IconName } from '../icons/Icon';
import type { Status } from '../tokens/colors';
import { space } from '../tokens/spacing';
import { Button, type ButtonProps } from './Button';
import { IconTile } from './IconTile';
import { Column } from './Layout';
import { Text } from './Text';

export interface EmptyStateProps {
  icon: IconName;
  title: string;
  text: string;
  status?: Status;
  action?: ButtonProps;
}

export function EmptyState({
  icon,
  title,
  text,
  status,
  action,
}: EmptyStateProps): ReactNode {
  return (
    <Column gap="md" align="center" style={styles.state}>
      <IconTile icon={icon} status={status} size={80} />
      <Text variant="heading" align="center" role="heading">
        {title}
      </Text>
      <Text ink="second" align="center" style={styles.text}>
        {text}
      </Text>
      {action && <Button variant="outline" {...action} />}
    </Column>
  );
}

const styles = StyleSheet.create({
  state: { paddingVertical: space.xl, paddingHorizontal: space.sm },
  text: { maxWidth: 300 },
});
