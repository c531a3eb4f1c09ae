export * from './PlanChooser';
export * from './SubscriptionPanel';
export * from './TierTable';
export * from './useStorefront';
export * from './useSubscription';
