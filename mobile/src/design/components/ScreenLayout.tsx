import { useIsFocused } from 'expo-router';
import { StatusBar } from 'expo-status-bar';
import { useEffect, type ReactElement, type ReactNode } from 'react';
import { KeyboardAvoidingView, RefreshControl, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { FormScrollView } from '../forms/FormScrollView';
import { navigateBack } from '../navigateBack';
import { dismissEarlierToast } from '../overlays/toast';
import { TOAST_CLEARANCE, ToastOutlet } from '../overlays/ToastOutlet';
import { createThemedStyles, useAppTheme } from '../theme';
import { spaces } from '../tokens';
import { ScreenHeader } from './ScreenHeader';

interface ScreenLayoutProps {
  /** Omit it when the content draws its own heading. */
  title?: string;
  /** Defaults to going back, except on a tab. Null hides the Back button. */
  onBack?: (() => unknown) | null;
  /** Moves below the title when both do not fit. */
  headerTrailing?: ReactNode;
  /** An `IconButton`, which stays beside the title. */
  headerIconButton?: ReactNode;
  /** A tab screen: the tab bar, not this screen, clears the home indicator. */
  isTab?: boolean;
  /** Fills the status bar area with the `header` colour. */
  hasColoredHeader?: boolean;
  /** False when a child, such as a `VirtualList`, scrolls by itself. */
  isScrollable?: boolean;
  onRefresh?: () => void;
  isRefreshing?: boolean;
  /** The main actions, pinned at the bottom above the keyboard. */
  footer?: ReactNode;
  children: ReactNode;
}

/** Mounted screens stay in the navigator, so only the focused one sets these. */
function FocusedOverlays({
  hasLightStatusBar,
}: {
  hasLightStatusBar: boolean;
}): ReactElement | null {
  if (!useIsFocused()) return null;
  return (
    <>
      <StatusBar style={hasLightStatusBar ? 'light' : 'dark'} />
      <ToastOutlet />
    </>
  );
}

export function ScreenLayout({
  title,
  onBack,
  headerTrailing,
  headerIconButton,
  isTab = false,
  hasColoredHeader = false,
  isScrollable = true,
  onRefresh,
  isRefreshing = false,
  footer,
  children,
}: ScreenLayoutProps): ReactElement {
  const styles = useStyles();
  const { name, colors } = useAppTheme();
  const insets = useSafeAreaInsets();
  const bottomInset = isTab ? 0 : insets.bottom;
  const defaultOnBack = isTab ? null : navigateBack;
  useEffect(dismissEarlierToast, []);
  return (
    <KeyboardAvoidingView
      behavior="padding"
      keyboardVerticalOffset={-bottomInset}
      style={styles.screen}
    >
      <View style={[{ height: insets.top }, hasColoredHeader && styles.coloredStatusBar]} />
      {title ? (
        <ScreenHeader
          title={title}
          onBack={onBack === undefined ? defaultOnBack : onBack}
          trailing={headerTrailing}
          iconButton={headerIconButton}
        />
      ) : null}
      <View style={styles.body}>
        {isScrollable ? (
          <FormScrollView
            contentContainerStyle={styles.content}
            refreshControl={
              onRefresh && (
                <RefreshControl
                  refreshing={isRefreshing}
                  onRefresh={onRefresh}
                  tintColor={hasColoredHeader ? colors.onHeader : colors.accent}
                  colors={[colors.accent]}
                  progressBackgroundColor={colors.surface}
                  style={styles.refreshControl}
                />
              )
            }
          >
            {children}
          </FormScrollView>
        ) : (
          children
        )}
        <FocusedOverlays hasLightStatusBar={hasColoredHeader || name === 'dark'} />
      </View>
      {footer ? <View style={styles.footer}>{footer}</View> : null}
      <View style={{ height: bottomInset }} />
    </KeyboardAvoidingView>
  );
}

const useStyles = createThemedStyles(({ colors, borderWidth }) => ({
  screen: { flex: 1, backgroundColor: colors.background },
  coloredStatusBar: { backgroundColor: colors.header },
  body: { flex: 1 },
  // iOS otherwise draws the indicator behind a coloured header.
  refreshControl: { zIndex: 1 },
  content: {
    flexGrow: 1,
    gap: spaces.md,
    paddingHorizontal: spaces.lg,
    paddingTop: spaces.xs,
    paddingBottom: TOAST_CLEARANCE,
  },
  footer: {
    gap: spaces.sm,
    paddingHorizontal: spaces.lg,
    paddingVertical: spaces.md,
    borderTopWidth: borderWidth,
    borderColor: colors.border,
  },
}));
