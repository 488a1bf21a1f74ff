import type { ReactNode } from 'react';
import { Column, Row } from '../../design-system/components/Layout';
import { Text } from '../../design-system/components/Text';
import { Thumbnail } from '../../design-system/components/Thumbnail';

interface Props {
  product: { title: string; imageUrl: string | null };
  facts: string;
  end?: ReactNode;
}

export function ProductLine({ product, facts, end }: Props): ReactNode {
  return (
    <Row gap="md">
      <Thumbnail url={product.imageUrl} />
      <Column fill>
        <Text variant="title" numberOfLines={2}>
          {product.title}
        </Text>
        <Text variant="small" ink="second">
          {facts}
        </Text>
      </Column>
      {end}
    </Row>
  );
}
