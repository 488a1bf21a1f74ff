import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import Svg, { Line } from 'react-native-svg';
import { useTheme } from '../theme';
import type { Ink } from '../tokens/colors';
import { Row } from './Layout';
import { Text } from './Text';

interface Props {
  label: string;
  value: string;
  ink?: Ink;
}

export function BillRow({ label, value, ink }: Props): ReactNode {
  return (
    <Row accessible gap="md" justify="space-between" align="flex-start">
      <Text ink="second">{label}</Text>
      <Text
        variant="strong"
        ink={ink}
        align="right"
        selectable
        style={styles.value}
      >
        {value}
      </Text>
    </Row>
  );
}

export function DashedRule(): ReactNode {
  const { colors } = useTheme();
  return (
    <Svg width="100%" height={2} aria-hidden>
      <Line
        x1={0}
        x2="100%"
        y1={1}
        y2={1}
        stroke={colors.strongBorder}
        strokeDasharray="5 4"
      />
    </Svg>
  );
}

export function BillTotal({ label, value, ink }: Props): ReactNode {
  return (
    <>
      <DashedRule />
      <Row accessible wrap justify="space-between">
        <Text variant="title">{label}</Text>
        <Text variant="heading" ink={ink}>
          {value}
        </Text>
      </Row>
    </>
  );
}

const styles = StyleSheet.create({ value: { flexShrink: 0, maxWidth: '62%' } });
