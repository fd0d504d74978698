import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { MIN_TARGET_SIZE, PressTarget, Typography } from '@/design';
import { reportActionFailure } from '@/features/common';
import { useServices } from '@/services';

export function TextLink({ label, url }: { label: string; url: string }): ReactElement {
  const { system, crashReporter } = useServices();
  return (
    <PressTarget
      role="link"
      label={label}
      onPress={() =>
        system.openUrl(url).catch((error: unknown) => reportActionFailure(crashReporter, error))
      }
      style={styles.target}
    >
      <Typography variant="caption" style={styles.label}>
        {label}
      </Typography>
    </PressTarget>
  );
}

const styles = StyleSheet.create({
  target: {
    flexShrink: 1,
    minWidth: MIN_TARGET_SIZE,
    minHeight: MIN_TARGET_SIZE,
    justifyContent: 'center',
  },
  label: { textDecorationLine: 'underline' },
});
