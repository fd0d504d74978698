export * from './doseCycle';
export * from './goalWeight';
export * from './milestones';
export * from './strengthChanges';
export * from './weeklyValues';
