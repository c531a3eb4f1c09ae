export { createAppStores } from './appStores';
export { type Caller, type Callers, createCallers, type Identity } from './callers';
export type { Store } from './store';
