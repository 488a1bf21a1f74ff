import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useTheme } from '../theme';
import type { Status } from '../tokens/colors';
import { radius } from '../tokens/radius';
import { space } from '../tokens/spacing';
import { Row } from './Layout';
import { Text } from './Text';

export interface BadgeProps {
  label: string;
  status: Status;
}

export function Badge({ label, status }: BadgeProps): ReactNode {
  const { colors } = useTheme();
  return (
    <Row
      gap="xs"
      style={[styles.badge, { backgroundColor: colors.tints[status] }]}
    >
      <View style={[styles.dot, { backgroundColor: colors.ink[status] }]} />
      <Text variant="caption" ink={status}>
        {label}
      </Text>
    </Row>
  );
}

const styles = StyleSheet.create({
  badge: {
    borderRadius: radius.pill,
    paddingHorizontal: space.sm,
    paddingVertical: space.xs,
    maxWidth: '100%',
  },
  dot: { width: 6, height: 6, borderRadius: radius.pill },
});
