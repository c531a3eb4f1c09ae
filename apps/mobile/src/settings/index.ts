export * from './LanguageChooser';
export * from './PrivacySummary';
export * from './YourData';
