export { AppThemeProvider } from './AppThemeProvider';
export { FailureView } from './FailureView';
export { NotFoundScreen } from './NotFoundScreen';
export { RootLayout } from './RootLayout';
export { SignedInLayout } from './SignedInLayout';
export { SignedOutLayout } from './SignedOutLayout';
export { TabNavigator } from './TabNavigator';
export { useBackgroundTasks } from './useBackgroundTasks';
