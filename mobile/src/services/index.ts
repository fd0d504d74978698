export * from './appServices';
export type * from './authBrowser';
export type * from './fileSharing';
export type * from './notifications';
export type * from './speech';
export type * from './storage';
export type * from './system';
export type * from './healthStore';
export type * from './filePicker';
