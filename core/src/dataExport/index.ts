export * from './contracts';
export * from './historyCsv';
