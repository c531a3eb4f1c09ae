export * from './ShareCard';
