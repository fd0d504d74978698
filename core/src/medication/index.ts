export * from './doses';
export * from './forms';
export * from './medicines';
export * from './plans';
export * from './schedule';
