export { ProgressOverviewScreen } from './ProgressOverviewScreen';
