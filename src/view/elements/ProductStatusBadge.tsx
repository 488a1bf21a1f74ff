import type { ProductStatus } from '@margenfox/contract';
import type { ReactNode } from 'react';
import { Badge } from '../../design-system/components/Badge';
import type { Status } from '../../design-system/tokens/colors';
import { useWords } from '../../hooks/useWords';

const STATUSES: Record<ProductStatus, Status> = {
  active: 'success',
  inactive: 'neutral',
  blocked: 'error',
};

export function ProductStatusBadge({
  status,
}: {
  status: ProductStatus | null;
}): ReactNode {
  const { t } = useWords();
  return (
    status && (
      <Badge
        status={STATUSES[status]}
        label={t(`products.statuses.${status}`)}
      />
    )
  );
}
