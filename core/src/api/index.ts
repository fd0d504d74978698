export * from './endpoint';
export * from './responses';
