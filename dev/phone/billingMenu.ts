import { DevSettings } from 'react-native';

import type { BillingStandIn } from '../billing';

/** Puts the stand-in's switches in React Native's developer menu. */
export function addBillingMenu(billing: BillingStandIn): void {
  const items: Record<string, () => unknown> = {
    'purchases succeed': () => billing.setOutcome('purchased'),
    'purchases stay pending': () => billing.setOutcome('pending'),
    'purchases are cancelled': () => billing.setOutcome('cancelled'),
    'purchases fail': () => billing.setOutcome('failed'),
    'approve the pending purchase': billing.approvePending,
    'end the subscription': billing.expire,
    'go down': () => billing.setReachable(false),
    'come back': () => billing.setReachable(true),
  };
  for (const [title, action] of Object.entries(items)) {
    DevSettings.addMenuItem(`Store: ${title}`, action);
  }
}
