export { createFileService } from './fileService';
export { createIncomingShares } from './incomingShares';
export { createScratch, type Scratch } from './scratch';
