export { periodsAt } from './periods';
export { schedulePurge } from './purge';
export { createQuotas, type Quotas } from './quotas';
