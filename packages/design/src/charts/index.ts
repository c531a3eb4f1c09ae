export { Bars, type Bar } from './Bars';
export * from './Blurred';
export * from './Gauge';
export * from './HeatMap';
export * from './Histogram';
export * from './LegendItem';
export * from './LineChart';
export type { Series } from './SeriesLine';
export * from './SplitBar';
