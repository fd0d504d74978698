export * from './document';
export * from './html';
export * from './options';
export * from './page';
export * from './weightSamples';
