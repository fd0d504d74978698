export { accountDetailsTask } from './accountDetailsTask';
export { ProfileDetailsFields } from './ProfileDetailsFields';
export { ProfileDetailsScreen } from './ProfileDetailsScreen';
export { ProfileOverviewScreen } from './ProfileOverviewScreen';
export { ProfileRow } from './ProfileRow';
export { TrackerSwitches } from './TrackerSwitches';
export { useProfileDetailsForm } from './useProfileDetailsForm';
