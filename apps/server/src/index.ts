export { connect, type Database, migrate, unusableDatabase } from './database';
export { createLog } from './log';
export { type Brief, createAnthropicModel, type Draft, type Model } from './model';
export { startServer } from './server';
export { type Environment, readAnthropicSettings, readCoreSettings } from './settings';
export type { Store } from './subscribers';
