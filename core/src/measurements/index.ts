export * from './display';
export * from './form';
export * from './readings';
export * from './strengthPeriods';
export * from './summary';
export * from './trend';
