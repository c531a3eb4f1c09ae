export * from './apiFailure';
export * from './readingApi';
