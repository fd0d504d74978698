export * from './contracts';
export * from './dateOfBirth';
export * from './rules';
