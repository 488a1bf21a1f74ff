import type { CountedIn } from '@margenfox/contract';
import type { ReactNode } from 'react';
import { Labelled } from '../../design-system/components/Field';
import { Segments } from '../../design-system/components/Segments';
import { useWords } from '../../hooks/useWords';

interface Props {
  label: string;
  packSize: number;
  countedIn: CountedIn | null;
  onChoose(countedIn: CountedIn): void;
  error?: string;
}

/** Starts with nothing chosen: taking a piece's price for a pack's would flatter the profit. */
export function CountedInChoice({
  label,
  packSize,
  countedIn,
  onChoose,
  error,
}: Props): ReactNode {
  const { t } = useWords();
  return (
    <Labelled label={label} error={error}>
      <Segments<CountedIn>
        label={label}
        options={[
          { value: 'pieces', label: t('purchases.pieces') },
          { value: 'packs', label: t('purchases.packs', { count: packSize }) },
        ]}
        chosen={countedIn}
        onChoose={onChoose}
      />
    </Labelled>
  );
}
