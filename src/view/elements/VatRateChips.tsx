import { VAT_RATES } from '@margenfox/contract';
import Big from 'big.js';
import type { ReactNode } from 'react';
import { Chips } from '../../design-system/components/Chips';
import { useHomeMarket } from '../../hooks/account';
import { useWords } from '../../hooks/useWords';

interface Props {
  rate: string | null;
  onChoose(rate: string): void;
}

/** The rates of the seller's own country, 0 for purchases without VAT, and any other that is set. */
export function VatRateChips({ rate, onChoose }: Props): ReactNode {
  const { t, format } = useWords();
  const usual = [...VAT_RATES[useHomeMarket()], '0'];
  const chosen =
    usual.find(candidate => rate !== null && Big(candidate).eq(rate)) ?? rate;
  const rates =
    chosen === null || usual.includes(chosen) ? usual : [chosen, ...usual];
  return (
    <Chips
      wrap
      label={t('purchases.vatRate')}
      options={rates.map(value => ({ value, label: format.rate(value) }))}
      chosen={chosen}
      onChoose={onChoose}
    />
  );
}
