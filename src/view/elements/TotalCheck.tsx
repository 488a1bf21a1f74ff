import type { Import } from '@margenfox/contract';
import Big from 'big.js';
import type { ReactNode } from 'react';
import { Banner } from '../../design-system/components/Banner';
import { useWords } from '../../hooks/useWords';

/** Whether the lines that were read add up to the document's printed total. */
export function TotalCheck({ document }: { document: Import }): ReactNode {
  const { t, format } = useWords();
  const { gap, printedTotal } = document;
  if (gap === null) {
    return <Banner status="warning" text={t('imports.unchecked')} />;
  }
  const total = format.euros(printedTotal);
  if (Big(gap).eq(0)) {
    return <Banner status="success" text={t('imports.addsUp', { total })} />;
  }
  return (
    <Banner
      status="warning"
      text={t('imports.gap', { total, gap: format.euros(Big(gap).abs()) })}
    />
  );
}
