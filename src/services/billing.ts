export const PLANS = ['monthly', 'yearly'] as const;
export type Plan = (typeof PLANS)[number];

export interface Entitlement {
  productId: Plan;
}

/** The app stores' own billing. A call that fails rejects. */
export interface BillingService {
  getEntitlements(): Promise<Entitlement[]>;
  purchase(productId: Plan): Promise<'purchased' | 'cancelled' | 'pending'>;
  restore(): Promise<Entitlement[]>;
  /** Returns the function that stops listening. */
  onChange(handler: (entitlements: Entitlement[]) => void): () => void;
}
