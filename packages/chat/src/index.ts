export * from './chat';
export * from './exportFile';
export * from './masking';
export * from './patterns';
export * from './readExport';
export * from './refusal';
export * from './stats';
