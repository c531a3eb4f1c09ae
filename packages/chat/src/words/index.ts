export * from './scripts';
export * from './stopWords';
