import type { ReactNode } from 'react';
import Svg, { Path, Rect } from 'react-native-svg';
import { Row } from '../components/Layout';
import { Text } from '../components/Text';

export function Logo(): ReactNode {
  return (
    <Row gap="md" justify="center">
      <Svg width={56} height={56} viewBox="0 0 100 100" aria-hidden>
        <Rect width={100} height={100} rx={24} fill="#1E3A8A" />
        <Path d="M20 22 41 36h18l21-14 2 32-32 28-32-28z" fill="#F5C451" />
        <Path d="M50 36h9l21-14 2 32-32 28z" fill="#E5A22B" />
        <Path d="M18 54l22 6 10 22zM82 54l-22 6-10 22z" fill="#FFFFFF" />
        <Path
          d="M33 49l9 3-2 4zM67 49l-9 3 2 4zM45 76h10l-5 6z"
          fill="#0F172A"
        />
      </Svg>
      <Text variant="wordmark" role="heading" allowFontScaling={false}>
        Margen
        <Text variant="wordmark" ink="warning" allowFontScaling={false}>
          fox
        </Text>
      </Text>
    </Row>
  );
}
