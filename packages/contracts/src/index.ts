export * from './billing';
export * from './chat';
export * from './http';
export * from './limits';
export * from './quota';
export * from './reading';
export * from './readingRequest';
export * from './report';
