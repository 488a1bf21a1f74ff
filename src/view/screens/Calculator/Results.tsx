import type { Market } from '@margenfox/contract';
import { useState, type ReactNode } from 'react';
import { Banner } from '../../../design-system/components/Banner';
import { EmptyState } from '../../../design-system/components/EmptyState';
import { RowGroup } from '../../../design-system/surfaces/Card';
import { useOnline } from '../../../hooks/requests';
import { useWords } from '../../../hooks/useWords';
import { failureCodeOf } from '../../../shared/services/apiError';
import { NoData, SavedDataNotice } from '../../elements/ReadStates';
import { bestMarket, outcomeIn } from './calculation';
import { MarketBill } from './MarketBill';
import { MarketRow } from './MarketRow';
import type { Calculator } from './useCalculator';

function NoQuote({ calculator }: { calculator: Calculator }): ReactNode {
  const { t } = useWords();
  const isOnline = useOnline();
  if (!isOnline) {
    return (
      <Banner
        status="warning"
        icon="offline"
        text={t('calculator.needsNetwork')}
      />
    );
  }
  if (!calculator.identifier) {
    return (
      <EmptyState
        icon="scan"
        title={t('calculator.start')}
        text={t('calculator.startText')}
      />
    );
  }
  if (failureCodeOf(calculator.quote.error) === 'productNotFound') {
    return (
      <EmptyState
        icon="search"
        status="warning"
        title={t('failure.productNotFound')}
        text={t('calculator.notFoundText')}
      />
    );
  }
  return <NoData read={calculator.quote} skeleton={[160]} />;
}

export function Results({ calculator }: { calculator: Calculator }): ReactNode {
  const { quote, product, unitCost } = calculator;
  const [billMarket, setBillMarket] = useState<Market | null>(null);
  if (!quote.data) {
    return <NoQuote calculator={calculator} />;
  }
  if (!product) {
    return null;
  }

  const { markets } = quote.data;
  const best = bestMarket(markets, unitCost);
  const billed = markets.find(({ market }) => market === billMarket);
  return (
    <>
      <RowGroup>
        {markets.map(row => (
          <MarketRow
            key={row.market}
            quote={row}
            outcome={outcomeIn(row, unitCost)}
            isBest={row.market === best}
            onOpen={() => setBillMarket(row.market)}
          />
        ))}
      </RowGroup>
      <SavedDataNotice read={quote} />
      {billed && (
        <MarketBill
          asin={product.asin}
          quote={billed}
          calculator={calculator}
          onClose={() => setBillMarket(null)}
        />
      )}
    </>
  );
}
