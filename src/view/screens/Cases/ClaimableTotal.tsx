import type { CasesSummary } from '@margenfox/contract';
import type { ReactNode } from 'react';
import { Banner } from '../../../design-system/components/Banner';
import { EmptyState } from '../../../design-system/components/EmptyState';
import { Hero } from '../../../design-system/surfaces/Hero';
import { useWords } from '../../../hooks/useWords';
import { joinFacts } from '../../../shared/utils/format';

interface Props {
  summary: CasesSummary;
  kind: 'returns' | 'findings';
}

export function ClaimableTotal({ summary, kind }: Props): ReactNode {
  const { t, format } = useWords();
  const { checkedAt, current, amount, count, withoutAmount } = summary[kind];
  if (!checkedAt) {
    return (
      <EmptyState
        icon="sync"
        title={t('losses.notChecked')}
        text={t('losses.notCheckedText')}
      />
    );
  }
  if (!current) {
    return (
      <Banner
        status="warning"
        text={t('losses.stale', { time: format.time(checkedAt) })}
      />
    );
  }
  return (
    <>
      <Hero
        label={t('losses.claimableNow')}
        icon={kind === 'returns' ? 'returned' : 'search'}
        figure={format.euros(amount)}
        note={joinFacts(
          t(`losses.${kind}Total`, { count }),
          withoutAmount > 0 &&
            t('losses.withoutAmount', { count: withoutAmount }),
        )}
      />
      {summary.filedBy === 'seller' && (
        <Banner status="info" text={t('losses.onlyPrepared')} />
      )}
    </>
  );
}
