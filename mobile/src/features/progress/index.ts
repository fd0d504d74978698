export { DoseCycleScreen } from './doseCycle/DoseCycleScreen';
export { ProgressOverviewScreen } from './ProgressOverviewScreen';
