export { createBillingStandIn } from './billingStandIn';
export type { BillingStandIn, BillingStandInOptions } from './billingStandIn';
