import type { ReactElement } from 'react';
import { ActivityIndicator, StyleSheet } from 'react-native';
import { commonText } from '@/i18n/common';
import { useAppTheme } from '../theme';
import { spaces } from '../tokens';

export function LoadingIndicator(): ReactElement {
  return (
    <ActivityIndicator
      size="large"
      aria-label={commonText.loading}
      color={useAppTheme().colors.accent}
      style={styles.indicator}
    />
  );
}

const styles = StyleSheet.create({ indicator: { padding: spaces.xl } });
