import { z } from 'zod';

export const tierSchema = z.enum(['free', 'premium']);
export type Tier = z.infer<typeof tierSchema>;

export const PLANS = ['yearly', 'monthly', 'weekly'] as const;
export const planSchema = z.enum(PLANS);
export type Plan = z.infer<typeof planSchema>;

/** The iOS bundle ID and the Android application ID. */
export const APP_ID = 'app.warmread';

/** The App Store sells three products in one subscription group. */
export const APPLE_PRODUCT_IDS: Record<Plan, string> = {
  weekly: 'app.warmread.premium.weekly',
  monthly: 'app.warmread.premium.monthly',
  yearly: 'app.warmread.premium.yearly',
};

/** Google Play sells one product, whose base plan IDs are the plans' names. */
export const GOOGLE_PRODUCT_ID = 'premium';
