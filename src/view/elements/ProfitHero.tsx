import type { PeriodFigures } from '@margenfox/contract';
import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { Hero } from '../../design-system/surfaces/Hero';
import { useWords } from '../../hooks/useWords';
import { isLoss } from '../../shared/utils/format';

/** With uncosted units the headline is "Incomplete", and the partial sum stands under it. */
export function ProfitHero({ figures }: { figures: PeriodFigures }): ReactNode {
  const { t, format } = useWords();
  const navigation = useNavigation();
  const {
    profit,
    units,
    coveredUnits,
    uncostedUnits,
    estimatedUnits,
    waitingUnits,
    missingBefore,
  } = figures;
  const isIncomplete = uncostedUnits > 0;

  const notes = [
    coveredUnits < units &&
      profit !== null &&
      t('overview.partialProfit', {
        profit: format.euros(profit),
        covered: coveredUnits,
        units,
      }),
    format.dayRange(figures.from, figures.to),
    missingBefore &&
      t('overview.missingBefore', { day: format.day(missingBefore) }),
    estimatedUnits > 0 &&
      t('overview.estimatedUnits', { count: estimatedUnits }),
    waitingUnits > 0 && t('overview.waitingUnits', { count: waitingUnits }),
  ];
  const toMissingCosts = {
    label: t('overview.uncostedUnits', { count: uncostedUnits }),
    onPress: () => navigation.navigate('MissingCosts'),
  };

  return (
    <Hero
      label={t('figures.profit')}
      icon="profit"
      figure={isIncomplete ? t('figures.incomplete') : format.euros(profit)}
      ink={isLoss(profit) && !isIncomplete ? 'onHeroLoss' : 'onAction'}
      note={notes.filter(Boolean).join('\n')}
      pairs={[
        [t('figures.margin'), format.percent(figures.margin)],
        [t('figures.roi'), format.percent(figures.roi)],
      ]}
      strip={isIncomplete ? toMissingCosts : undefined}
    />
  );
}
