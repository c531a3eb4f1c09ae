/** What the server's tests and benchmarks share. */
export { errorAnswer, messageAnswer, MODEL_OUTPUT, readingAnswer } from './anthropicAnswers';
export { startLoopbackApi } from './loopbackApi';
export { readingRequest, STATS } from './readingRequests';
export { spawnProductionServer, spawnServer } from './serverProcess';
