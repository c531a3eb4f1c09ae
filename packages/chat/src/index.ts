export * from './chat';
export * from './exportFile';
export * from './masking';
export * from './patterns';
export * from './refusal';
