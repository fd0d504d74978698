import { StatusBar } from 'expo-status-bar';
import type { ReactElement, ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { CairnMark, createThemedStyles, spaces, useAppTheme } from '@/design';

interface PrivacyCoverProps {
  footer?: ReactNode;
  children?: ReactNode;
}

/** Fills the window with the app's mark, which says nothing about treatment. */
export function PrivacyCover({ footer, children }: PrivacyCoverProps): ReactElement {
  const styles = useStyles();
  const { top, bottom } = useSafeAreaInsets();
  const isDark = useAppTheme().name === 'dark';
  return (
    <View
      style={[StyleSheet.absoluteFill, styles.cover, { paddingTop: top, paddingBottom: bottom }]}
    >
      <StatusBar style={isDark ? 'light' : 'dark'} />
      <ScrollView contentContainerStyle={styles.content}>
        <View style={styles.center}>
          <CairnMark size={112} />
          {children}
        </View>
        {footer}
      </ScrollView>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  cover: { backgroundColor: colors.background },
  content: { flexGrow: 1, gap: spaces.md, padding: spaces.lg },
  center: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', gap: spaces.lg },
}));
