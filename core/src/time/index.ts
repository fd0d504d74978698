export * from './calendar';
export * from './formatting';
