export * from './runtime';
export type * from './services';
export * from './useRuntime';
