export { listEnabledTrackers } from './trackerDefinitions';
