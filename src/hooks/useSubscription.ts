import { useMutation, useQuery } from '@tanstack/react-query';
import { useEffect } from 'react';
import { useToast } from '../design-system/surfaces/Toast';
import type { BillingService, Entitlement, Plan } from '../services/billing';
import { useSession } from '../shared/context/contexts';
import type { Read, Write } from './requests';
import { useWords } from './useWords';

const KEY = ['entitlements'];

interface Subscription {
  read: Read<Entitlement[]>;
  subscribe: Write<Plan, void>;
  restore: Write<void, void>;
}

/** The entitlement changes only when the store says so: a failure leaves the previous one. */
export function useSubscription(billing: BillingService): Subscription {
  const { queryClient } = useSession();
  const { t } = useWords();
  const toast = useToast();
  const onError = () => toast({ text: t('subscription.failed') });
  useEffect(
    () =>
      billing.onChange(entitlements =>
        queryClient.setQueryData(KEY, entitlements),
      ),
    [billing, queryClient],
  );

  return {
    read: useQuery({ queryKey: KEY, queryFn: () => billing.getEntitlements() }),
    subscribe: useMutation({
      onError,
      async mutationFn(plan: Plan) {
        const outcome = await billing.purchase(plan);
        if (outcome !== 'cancelled') {
          toast({ text: t(`subscription.${outcome}`) });
        }
      },
    }),
    restore: useMutation({
      onError,
      async mutationFn() {
        const entitlements = await billing.restore();
        queryClient.setQueryData(KEY, entitlements);
        toast({
          text: t(
            entitlements.length > 0
              ? 'subscription.restored'
              : 'subscription.nothingToRestore',
          ),
        });
      },
    }),
  };
}
