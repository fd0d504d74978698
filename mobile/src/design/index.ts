export { ActionButton } from './components/ActionButton';
export { AdaptiveRow } from './components/AdaptiveRow';
export { BackButton } from './components/BackButton';
export { CairnMark } from './components/CairnMark';
export { CardHeader } from './components/CardHeader';
export { Chip, WrapRow } from './components/Chip';
export { ConcealableView, IsConcealedContext } from './components/ConcealableView';
export { DayNavigator } from './components/DayNavigator';
export { DayScreenLayout } from './components/DayScreenLayout';
export { Divider } from './components/Divider';
export { IconBadge } from './components/IconBadge';
export { IconButton } from './components/IconButton';
export { LoadingIndicator } from './components/LoadingIndicator';
export { MenuRow } from './components/MenuRow';
export { MilestoneCairn } from './components/MilestoneCairn';
export { NoticeBanner } from './components/NoticeBanner';
export { OptionGroup } from './components/OptionGroup';
export { PressTarget } from './components/PressTarget';
export { ProgressBar } from './components/ProgressBar';
export { RowGroup } from './components/RowGroup';
export { ScreenLayout } from './components/ScreenLayout';
export { SectionTitle } from './components/SectionTitle';
export { StatusMessage } from './components/StatusMessage';
export { SurfaceCard } from './components/SurfaceCard';
export { SwitchRow } from './components/SwitchRow';
export { Tag } from './components/Tag';
export { Typography } from './components/Typography';
export { VirtualList } from './components/VirtualList';
export { loadFonts } from './fonts';
export { FieldFrame, type FieldRef, type FormFieldProps } from './forms/FieldFrame';
export { FormEntryTimeField } from './forms/FormEntryTimeField';
export { FormOptionField } from './forms/FormOptionField';
export { FormTextField } from './forms/FormTextField';
export { DatePickerField, TimePickerField } from './forms/PickerFields';
export { DateOfBirthContext } from './forms/PickerTarget';
export { SearchField } from './forms/SearchField';
export { TextField } from './forms/TextField';
export type { LabelledAction } from './labelledAction';
export { navigateBack } from './navigateBack';
export { BottomSheet } from './overlays/BottomSheet';
export { requestConfirmation, settleConfirmation } from './overlays/confirmation';
export { ConfirmationOutlet } from './overlays/ConfirmationOutlet';
export { FullScreenOverlay } from './overlays/FullScreenOverlay';
export { OverlayHost, OverlayScope } from './overlays/OverlayHost';
export { deferToasts, dismissToast, showToast } from './overlays/toast';
export { applyOpacity, palettes, type ColorName } from './palettes';
export { isMotionReduced, subscribeToReducedMotion } from './reducedMotion';
export { createPressHandler } from './taps/doubleTap';
export { DoubleTapBoundary } from './taps/DoubleTapBoundary';
export {
  createTheme,
  createThemedStyles,
  getFontStyle,
  ThemeContext,
  useIsStackedLayout,
  useAppTheme,
  type AppTheme,
} from './theme';
export { fontFamilies, MIN_TARGET_SIZE, radii, spaces } from './tokens';
export { discreetDoseIcon, trackerIcons } from './trackerIcons';
export { useAnnouncement } from './useAnnouncement';
export { useHasBeenFocused } from './useHasBeenFocused';
