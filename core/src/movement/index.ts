export * from './display';
export * from './form';
export * from './recording';
export * from './route';
export * from './workouts';
