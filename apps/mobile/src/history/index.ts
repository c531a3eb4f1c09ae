export * from './DeleteAnalysisButton';
export * from './EditPersonButton';
export * from './queries';
export * from './RowList';
export * from './rows';
export * from './ScoreGraph';
export type { AnalysisView, OwnerView } from './views';
