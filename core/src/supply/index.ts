export * from './form';
export * from './packs';
