export * from './reminderId';
export * from './schedule';
export * from './settings';
