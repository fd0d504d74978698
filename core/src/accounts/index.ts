export * from './contracts';
export * from './dateOfBirth';
export * from './providerContracts';
export * from './rules';
export * from './securityContracts';
