import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { CairnMark, spaces, Typography } from '@/design';

export function CoachGreeting({
  title,
  message,
}: {
  title: string;
  message: string;
}): ReactElement {
  return (
    <View style={styles.greeting}>
      <CairnMark size={48} />
      <Typography variant="title" role="heading" isCentered>
        {title}
      </Typography>
      <Typography color="textSecondary" isCentered>
        {message}
      </Typography>
    </View>
  );
}

const styles = StyleSheet.create({
  greeting: { alignItems: 'center', gap: spaces.xs, padding: spaces.sm },
});
