export * from './drinks';
export * from './forms';
export * from './totals';
