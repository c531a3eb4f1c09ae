export * from './charts';
export * from './primitives';
export * from './theme';
export * from './tokens';
