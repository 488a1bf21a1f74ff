import type { BillingService, Entitlement } from '../../src/services/billing';
import { ask } from './Overlay';

/** Starts with the monthly plan. Its store sheet offers every way that a purchase can end. */
export function createFakeBilling(): BillingService {
  let entitlements: Entitlement[] = [{ productId: 'monthly' }];
  const handlers = new Set<(entitlements: Entitlement[]) => void>();

  return {
    getEntitlements: async () => entitlements,
    restore: async () => entitlements,
    async purchase(productId) {
      const choice = await ask(`Store stand-in: buy the ${productId} plan?`, [
        'Buy',
        'Leave pending',
        'Fail',
        'Cancel',
      ]);
      if (choice === 'Fail') {
        throw new Error('The store failed');
      }
      if (choice !== 'Buy') {
        return choice === 'Cancel' ? 'cancelled' : 'pending';
      }
      entitlements = [{ productId }];
      handlers.forEach(handler => handler(entitlements));
      return 'purchased';
    },
    onChange(handler) {
      handlers.add(handler);
      return () => handlers.delete(handler);
    },
  };
}
