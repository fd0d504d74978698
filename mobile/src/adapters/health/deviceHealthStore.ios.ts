export { healthKitStore as deviceHealthStore } from './healthKit';
