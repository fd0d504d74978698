export * from './buildSnapshot';
export * from './protocol';
export * from './snapshot';
export * from './watchEvent';
