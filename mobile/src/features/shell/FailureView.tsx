import { StatusBar } from 'expo-status-bar';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import type { ReactElement } from 'react';
import { ScrollView } from 'react-native';
import { createThemedStyles, spaces, StatusMessage, type LabelledAction } from '@/design';

/** A full-screen failure that needs no navigator. */
export function FailureView(props: {
  title: string;
  message: string;
  action: LabelledAction;
}): ReactElement {
  const styles = useStyles();
  return (
    <ScrollView style={styles.screen} contentContainerStyle={styles.content}>
      <StatusBar />
      <StatusMessage icon={CircleAlert} {...props} />
    </ScrollView>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  screen: { backgroundColor: colors.background },
  content: { flexGrow: 1, justifyContent: 'center', padding: spaces.xxl },
}));
