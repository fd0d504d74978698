import type { BottomTabBarProps } from 'expo-router/js-tabs';
import ChartLine from 'lucide-react-native/icons/chart-line';
import House from 'lucide-react-native/icons/house';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import Plus from 'lucide-react-native/icons/plus';
import Settings from 'lucide-react-native/icons/settings';
import type { ReactElement } from 'react';
import { Platform, Text, useWindowDimensions, View } from 'react-native';
import {
  createThemedStyles,
  fontFamilies,
  PressTarget,
  radii,
  spaces,
  useAppTheme,
} from '@/design';
import { useUnreadUpdateCount } from '@/features/roadmap';
import { roadmapText } from '@/i18n/roadmap';
import { shellText } from '@/i18n/shell';

/** iOS has no tab trait: VoiceOver announces a button as a tab when its parent is a `tabbar`. */
const IS_IOS = Platform.OS === 'ios';

const LABEL_FONT_SIZE = 12;
const MAX_LABEL_FONT_SIZE = 18;
/** The width of the five labels in bold with their gaps, in units of the font size. */
const LABEL_ROW_WIDTH_EM = 21;

const TABS = [
  { routeName: 'index', label: shellText.tabs.home, Icon: House },
  { routeName: 'progress', label: shellText.tabs.progress, Icon: ChartLine },
  { routeName: 'log', label: shellText.tabs.log, Icon: Plus, isRaised: true },
  { routeName: 'ask', label: shellText.tabs.ask, Icon: MessageCircle },
  { routeName: 'settings', label: shellText.tabs.settings, Icon: Settings },
];

export function TabBar({ state, navigateToTab, insets }: BottomTabBarProps): ReactElement {
  const styles = useStyles();
  const { colors, textScale } = useAppTheme();
  const { width, fontScale } = useWindowDimensions();
  const fontSize = Math.floor(
    Math.min(
      LABEL_FONT_SIZE * textScale * fontScale,
      width / LABEL_ROW_WIDTH_EM,
      MAX_LABEL_FONT_SIZE,
    ),
  );
  const unreadCount = useUnreadUpdateCount();
  return (
    <View
      accessibilityRole={IS_IOS ? 'tabbar' : 'tablist'}
      collapsable={false}
      style={[styles.bar, { paddingBottom: Math.max(insets.bottom, spaces.sm) }]}
    >
      {TABS.map(({ routeName, label, Icon, isRaised }) => {
        const route = state.routes.find(({ name }) => name === routeName);
        if (!route) return null;
        const isSelected = state.routes[state.index] === route;
        const hasBadge = routeName === 'settings' && unreadCount > 0;
        const iconColor = isSelected ? colors.accent : colors.textSecondary;
        return (
          <PressTarget
            key={routeName}
            role={IS_IOS ? 'button' : 'tab'}
            label={hasBadge ? `${label}, ${roadmapText.formatUpdateCount(unreadCount)}` : label}
            aria-selected={isSelected}
            onPress={() => navigateToTab(route.key)}
            accessibilityShowsLargeContentViewer
            accessibilityLargeContentTitle={label}
            style={[styles.tab, fontSize > LABEL_FONT_SIZE ? styles.fittedTab : styles.equalTab]}
          >
            <View
              style={
                isRaised ? styles.raisedIcon : [styles.icon, isSelected && styles.selectedIcon]
              }
            >
              <Icon size={isRaised ? 26 : 22} color={isRaised ? colors.onAccent : iconColor} />
              {hasBadge && <View style={styles.badge} />}
            </View>
            <Text
              allowFontScaling={false}
              numberOfLines={1}
              style={[
                styles.label,
                { fontSize, lineHeight: fontSize + 6 },
                isSelected && styles.selectedLabel,
              ]}
            >
              {label}
            </Text>
          </PressTarget>
        );
      })}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors, borderWidth, containerBorder }) => ({
  bar: {
    flexDirection: 'row',
    borderTopWidth: borderWidth,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  tab: { alignItems: 'center', justifyContent: 'flex-end', gap: 2, height: 62 },
  equalTab: { flex: 1 },
  fittedTab: { flexGrow: 1 },
  icon: {
    width: 54,
    height: 30,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
  },
  selectedIcon: { backgroundColor: colors.accentContainer, ...containerBorder },
  badge: {
    position: 'absolute',
    top: 1,
    right: 9,
    width: 9,
    height: 9,
    borderRadius: radii.pill,
    backgroundColor: colors.accent,
  },
  raisedIcon: {
    width: 52,
    height: 52,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
    backgroundColor: colors.accent,
  },
  label: {
    flexShrink: 0,
    fontFamily: fontFamilies.semibold,
    color: colors.textSecondary,
  },
  selectedLabel: { fontFamily: fontFamilies.bold, color: colors.accent },
}));
