export * from './reminderId';
export * from './reorder';
export * from './schedule';
export * from './settings';
