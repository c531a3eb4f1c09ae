export { compareExports } from './changes';
export { computePatterns } from './computePatterns';
export type { PatternOptions } from './options';
export { patternsSchema } from './schema';
export type { Change, Comparison, DateRange, MonthPattern, Patterns, Verdict } from './schema';
export { topWords, type WordCount } from './topWords';
