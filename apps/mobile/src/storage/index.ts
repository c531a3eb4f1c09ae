export { ownerOf, SAMPLE_OWNER, type OwnerId } from './catalog';
export * from './history';
export * from './records';
export * from './recordStore';
export * from './setting';
