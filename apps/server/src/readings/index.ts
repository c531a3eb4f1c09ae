export { createReadings, type ReadingOrder, type Readings } from './readings';
