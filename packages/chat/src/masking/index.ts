export { buildReadingRequest } from './buildReadingRequest';
export type { MaskedMessage, MaskingInput, ReadingRequestInput, Span } from './types';
