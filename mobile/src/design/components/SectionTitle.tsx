import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { spaces } from '../tokens';
import { Typography } from './Typography';

export function SectionTitle({ children }: { children: string }): ReactElement {
  return (
    <Typography variant="label" role="heading" color="textSecondary" style={styles.title}>
      {children}
    </Typography>
  );
}

const styles = StyleSheet.create({
  title: { marginTop: spaces.sm, marginHorizontal: spaces.xs },
});
