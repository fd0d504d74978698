export * from './activitySummary';
export * from './samples';
