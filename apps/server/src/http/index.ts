export { createApp } from './app';
export { listen, type Listener } from './listen';
