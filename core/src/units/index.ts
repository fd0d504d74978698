export * from './length';
export * from './nutrition';
export * from './volume';
export * from './weight';
export * from './weightInput';
