export { connect, unusableDatabase } from './connect';
export { migrate } from './migrate';
export type { Database } from './tables';
