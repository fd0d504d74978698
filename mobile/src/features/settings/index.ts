export { AppearanceScreen } from './AppearanceScreen';
export { SettingsScreen } from './SettingsScreen';
export { TrackersScreen } from './TrackersScreen';
export { UnitsScreen } from './UnitsScreen';
