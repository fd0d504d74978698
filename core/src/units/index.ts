export * from './length';
export * from './volume';
export * from './weight';
export * from './weightInput';
