export * from './activitySummary';
export * from './importPlan';
export * from './samples';
export * from './sources';
