export * from './appServices';
export type * from './storage';
export type * from './system';
export type * from './healthStore';
