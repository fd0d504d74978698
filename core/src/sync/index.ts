export * from './contracts';
export * from './cursor';
export * from './limits';
export * from './merge';
export * from './recordContracts';
