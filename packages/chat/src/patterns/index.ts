export type { PatternOptions } from './options';
export { patternsSchema } from './schema';
export type { Change, Comparison, DateRange, MonthPattern, Patterns, Verdict } from './schema';
export type { WordCount } from './topWords';
