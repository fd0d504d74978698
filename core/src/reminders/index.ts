export * from './reminderId';
