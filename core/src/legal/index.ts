export * from './documents';
export type * from './legalDocument';
export * from './operator';
