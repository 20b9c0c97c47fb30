export const SUBSCRIPTION_PLANS = ['yearly', 'monthly'] as const;

export type SubscriptionPlan = (typeof SUBSCRIPTION_PLANS)[number];

/** The products that the app stores must define. Prices are set there. */
export const PRODUCT_IDS: Record<SubscriptionPlan, string> = {
  yearly: 'keelbook.yearly',
  monthly: 'keelbook.monthly',
};
