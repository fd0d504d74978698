import { HELPLINES } from '@cairnwell/core/helplines';
import Phone from 'lucide-react-native/icons/phone';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { MIN_TARGET_SIZE, PressTarget, spaces, Typography, useAppTheme } from '@/design';
import { helpText } from '@/i18n/help';
import { useOpenContact } from './useOpenContact';

const HELPLINE_NAMES = ['emergency', 'nhs111', 'samaritans'] as const;

/** 999, 111 and Samaritans on one line, each one tap. */
export function EmergencyContacts(): ReactElement {
  const openContact = useOpenContact();
  const { colors } = useAppTheme();
  return (
    <View style={styles.row}>
      {HELPLINE_NAMES.map((name) => (
        <PressTarget
          key={name}
          label={helpText.formatCall(helpText.shortNames[name])}
          onPress={() => openContact(HELPLINES[name])}
          style={styles.contact}
        >
          <Phone size={14} color={colors.accent} />
          <Typography variant="captionStrong" color="accent">
            {helpText.shortNames[name]}
          </Typography>
        </PressTarget>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'space-evenly' },
  contact: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spaces.xs,
    minWidth: MIN_TARGET_SIZE,
    minHeight: MIN_TARGET_SIZE,
    paddingHorizontal: spaces.xs,
  },
});
