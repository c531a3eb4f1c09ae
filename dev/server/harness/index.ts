/** What the server's tests and benchmarks share. */
export { errorAnswer, messageAnswer, MODEL_OUTPUT, readingAnswer } from './anthropicAnswers';
export { startLoopbackApi } from './loopbackApi';
export { readingRequest, STATS } from './readingRequests';
export { PRODUCTION_ENTRY, spawnServer } from './serverProcess';
