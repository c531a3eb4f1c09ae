export { NO_CONSENT } from './consent';
export * from './DraftActions';
export * from './ModeChooser';
export * from './PendingReading';
export * from './ReadingButton';
export * from './ReadingResult';
export * from './ReportButton';
export * from './useDraft';
export * from './WhereItGoes';
