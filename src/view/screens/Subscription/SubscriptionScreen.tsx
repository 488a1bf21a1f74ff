import { useState, type ReactNode } from 'react';
import { Button } from '../../../design-system/components/Button';
import { ChoiceRow } from '../../../design-system/components/Rows';
import { Text } from '../../../design-system/components/Text';
import { Hero } from '../../../design-system/surfaces/Hero';
import { useSubscription } from '../../../hooks/useSubscription';
import { useWords } from '../../../hooks/useWords';
import {
  PLANS,
  type BillingService,
  type Plan,
} from '../../../services/billing';
import { ReadBody } from '../../elements/ReadBody';
import { Screen } from '../../elements/Screen';

export function SubscriptionScreen({
  billing,
}: {
  billing: BillingService;
}): ReactNode {
  const { t } = useWords();
  const { read, subscribe, restore } = useSubscription(billing);
  const current = read.data?.[0]?.productId;
  const [chosen, setChosen] = useState<Plan>('yearly');

  return (
    <Screen title={t('subscription.title')} updatedAt={read.dataUpdatedAt}>
      <ReadBody
        read={read}
        mainAction={{
          label: t('subscription.subscribe'),
          disabled: !read.data || chosen === current,
          busy: subscribe.isPending,
          onPress: () => subscribe.mutate(chosen),
        }}
      >
        {() => (
          <>
            <Hero
              label={t('subscription.yourPlan')}
              icon="subscription"
              figure={
                current
                  ? t(`subscription.plans.${current}`)
                  : t('subscription.none')
              }
            />
            {PLANS.map(plan => (
              <ChoiceRow
                key={plan}
                label={t(`subscription.plans.${plan}`)}
                detail={t(`subscription.planTexts.${plan}`)}
                chosen={plan === chosen}
                onPress={() => setChosen(plan)}
              />
            ))}
            <Text variant="small" ink="second">
              {t('subscription.storeText')}
            </Text>
            <Button
              variant="text"
              label={t('subscription.restore')}
              busy={restore.isPending}
              onPress={restore.mutate}
            />
          </>
        )}
      </ReadBody>
    </Screen>
  );
}
