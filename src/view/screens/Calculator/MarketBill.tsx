import {
  breakEvenPrice,
  VAT_RATES,
  vatIn,
  type MarketQuote,
  type PricedMarket,
} from '@margenfox/contract';
import Big, { type BigSource } from 'big.js';
import type { ReactNode } from 'react';
import { BillRow, BillTotal } from '../../../design-system/components/Bill';
import { Chips } from '../../../design-system/components/Chips';
import { Labelled } from '../../../design-system/components/Field';
import { Column } from '../../../design-system/components/Layout';
import { SwitchRow } from '../../../design-system/components/Rows';
import { Text } from '../../../design-system/components/Text';
import { RowGroup } from '../../../design-system/surfaces/Card';
import { useChooseStock, useChooseVatRate } from '../../../hooks/quotes';
import { useWords } from '../../../hooks/useWords';
import { profitInk } from '../../elements/profitInk';
import { Sheet } from '../../elements/Sheet';
import { outcomeIn } from './calculation';
import type { Calculator } from './useCalculator';

function Bill({
  quote,
  calculator,
}: {
  quote: PricedMarket;
  calculator: Calculator;
}): ReactNode {
  const { t, format } = useWords();
  const { unitCost, vatRate } = calculator;
  const profit = outcomeIn(quote, unitCost)?.profit ?? null;
  const deducted = (amount: BigSource | null) =>
    format.euros(amount === null ? null : Big(amount).neg());
  return (
    <Column gap="sm">
      <BillRow
        label={t('calculator.salePrice')}
        value={format.euros(quote.salePrice)}
      />
      <BillRow
        label={t('calculator.vatAt', { rate: format.rate(quote.vatRate) })}
        value={deducted(vatIn(quote.salePrice, quote.vatRate))}
      />
      <BillRow
        label={t('calculator.referralFee')}
        value={deducted(quote.referralFee)}
      />
      <BillRow
        label={t('calculator.fulfilmentFee')}
        value={deducted(quote.fulfilmentFee)}
      />
      <BillRow
        label={t('calculator.otherFees')}
        value={deducted(quote.otherFees)}
      />
      <BillRow label={t('calculator.cost')} value={deducted(unitCost)} />
      <BillTotal
        label={t('figures.profit')}
        value={format.euros(profit)}
        ink={profitInk(profit)}
      />
      <BillRow
        label={t('calculator.breakEvenNet')}
        value={format.euros(breakEvenPrice(quote, 0))}
      />
      <BillRow
        label={t('calculator.breakEvenGross')}
        value={format.euros(breakEvenPrice(quote, vatRate))}
      />
      <Text variant="small" ink="third">
        {t('calculator.quotedAt', {
          time: format.time(quote.fetchedAt),
          count: calculator.product?.packSize ?? 1,
        })}
      </Text>
    </Column>
  );
}

interface Props {
  asin: string;
  quote: MarketQuote;
  calculator: Calculator;
  onClose(): void;
}

export function MarketBill({
  asin,
  quote,
  calculator,
  onClose,
}: Props): ReactNode {
  const { t, format } = useWords();
  const { market } = quote;
  const chooseStock = useChooseStock();
  const chooseVatRate = useChooseVatRate();
  return (
    <Sheet title={t(`markets.${market}`)} onClose={onClose}>
      {quote.status === 'ok' ? (
        <Bill quote={quote} calculator={calculator} />
      ) : (
        <Text>{t(`calculator.statuses.${quote.status}`)}</Text>
      )}
      <RowGroup>
        <SwitchRow
          label={t('calculator.localStock', {
            country: t(`markets.${market}`),
          })}
          detail={t('calculator.localStockText')}
          value={quote.localStock}
          disabled={chooseStock.isPending}
          onChange={localStock => chooseStock.mutate({ market, localStock })}
        />
      </RowGroup>
      <Labelled label={t('calculator.saleVat')}>
        <Chips
          wrap
          label={t('calculator.saleVat')}
          options={VAT_RATES[market].map(value => ({
            value,
            label: format.rate(value),
          }))}
          chosen={quote.vatRate}
          onChoose={vatRate => chooseVatRate.mutate({ asin, market, vatRate })}
        />
      </Labelled>
    </Sheet>
  );
}
