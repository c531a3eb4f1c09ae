export * from './korean';
export * from './scripts';
export * from './splitWords';
export * from './stopWords';
