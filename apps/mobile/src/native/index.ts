export type * from './billing';
export type * from './device';
export type * from './files';
export type * from './shares';
