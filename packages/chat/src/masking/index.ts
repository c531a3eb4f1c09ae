export { buildReadingRequest } from './buildReadingRequest';
export { maskRecentMessages } from './maskRecentMessages';
export type { MaskedMessage, MaskingInput, ReadingRequestInput, Span } from './types';
