export { createScratchDatabase, DEFAULT_DATABASE_URL, type ScratchDatabase } from './databases';
export { type DevServer, startDevServer } from './devServer';
export { createStandInModel } from './standInModel';
export { createStandInStore } from './standInStore';
