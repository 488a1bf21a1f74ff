import { MAX_PERIOD_DAYS, PERIODS } from '@margenfox/contract';
import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { parseISO } from 'date-fns/parseISO';
import { subMonths } from 'date-fns/subMonths';
import { useState, type ReactNode } from 'react';
import { Banner } from '../../../design-system/components/Banner';
import { Button } from '../../../design-system/components/Button';
import { Chips } from '../../../design-system/components/Chips';
import { useWords } from '../../../hooks/useWords';
import { usePeriod } from '../../../shared/context/contexts';
import { toDay, today } from '../../../shared/utils/days';
import { DateField } from '../../elements/DateField';
import { Sheet } from '../../elements/Sheet';

function CustomPeriodSheet({ onClose }: { onClose(): void }): ReactNode {
  const { t } = useWords();
  const [period, setPeriod] = usePeriod();
  const [from, setFrom] = useState(
    period.from ?? toDay(subMonths(new Date(), 3)),
  );
  const [to, setTo] = useState(period.to ?? today());
  const days = differenceInCalendarDays(parseISO(to), parseISO(from)) + 1;

  function show(): void {
    setPeriod({ period: 'custom', from, to });
    onClose();
  }

  return (
    <Sheet title={t('overview.choosePeriod')} onClose={onClose}>
      <DateField label={t('overview.from')} day={from} onChange={setFrom} />
      <DateField label={t('overview.to')} day={to} onChange={setTo} />
      {days < 1 && <Banner status="error" text={t('overview.periodOrder')} />}
      {days > MAX_PERIOD_DAYS && (
        <Banner status="error" text={t('overview.periodLength')} />
      )}
      <Button
        variant="main"
        label={t('overview.showPeriod')}
        disabled={days < 1 || days > MAX_PERIOD_DAYS}
        onPress={show}
      />
    </Sheet>
  );
}

export function PeriodChips(): ReactNode {
  const { t } = useWords();
  const [chosen, setPeriod] = usePeriod();
  const [isChoosing, setChoosing] = useState(false);
  return (
    <>
      <Chips
        label={t('overview.period')}
        options={PERIODS.map(value => ({
          value,
          label: t(`overview.periods.${value}`),
        }))}
        chosen={chosen.period}
        onChoose={period =>
          period === 'custom' ? setChoosing(true) : setPeriod({ period })
        }
      />
      {isChoosing && <CustomPeriodSheet onClose={() => setChoosing(false)} />}
    </>
  );
}
