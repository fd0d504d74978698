export * from './contracts';
export * from './posts';
