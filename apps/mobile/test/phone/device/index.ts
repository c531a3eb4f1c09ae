export * from './disk';
export * from './nativeModules';
