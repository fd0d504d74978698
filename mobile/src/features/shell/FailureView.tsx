import { StatusBar } from 'expo-status-bar';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import { use, type ReactElement } from 'react';
import { ScrollView, View } from 'react-native';
import { initialWindowMetrics, SafeAreaInsetsContext } from 'react-native-safe-area-context';
import {
  createThemedStyles,
  spaces,
  StatusMessage,
  Typography,
  useAnnouncement,
  type LabelledAction,
} from '@/design';

interface FailureViewProps {
  title: string;
  message: string;
  action: LabelledAction;
  footnote?: string;
}

/** A full-screen failure that needs no navigator. */
export function FailureView({ footnote, ...status }: FailureViewProps): ReactElement {
  const styles = useStyles();
  // The router mounts `SafeAreaProvider`, so a failure above it has no inset context.
  const insets = use(SafeAreaInsetsContext) ?? initialWindowMetrics?.insets;
  useAnnouncement(`${status.title}. ${status.message}`);
  return (
    <View style={[styles.screen, { paddingTop: insets?.top, paddingBottom: insets?.bottom }]}>
      <StatusBar />
      <ScrollView contentContainerStyle={styles.content}>
        <View style={styles.status}>
          <StatusMessage icon={CircleAlert} {...status} />
        </View>
        {footnote ? (
          <Typography variant="caption" isCentered>
            {footnote}
          </Typography>
        ) : null}
      </ScrollView>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  screen: { flex: 1, backgroundColor: colors.background },
  content: { flexGrow: 1, padding: spaces.xl },
  status: { flexGrow: 1, justifyContent: 'center' },
}));
