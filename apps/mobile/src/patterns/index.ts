export * from './LivePatterns';
export * from './PatternCards';
