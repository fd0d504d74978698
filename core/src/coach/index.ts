export * from './contracts';
export * from './links';
