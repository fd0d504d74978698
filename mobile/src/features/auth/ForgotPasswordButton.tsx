import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { ActionButton, spaces } from '@/design';
import { authText } from '@/i18n/auth';

export function ForgotPasswordButton({ onPress }: { onPress: () => void }): ReactElement {
  return (
    <ActionButton
      label={authText.forgotPassword}
      variant="plain"
      size="compact"
      onPress={onPress}
      style={styles.button}
    />
  );
}

const styles = StyleSheet.create({ button: { alignSelf: 'flex-start', margin: -spaces.sm } });
