import { useQuery } from '@tanstack/react-query';
import EyeOff from 'lucide-react-native/icons/eye-off';
import Lock from 'lucide-react-native/icons/lock';
import type { ReactElement } from 'react';
import { Platform, StyleSheet, View } from 'react-native';
import { useAppQueryClient, useProfile } from '@/data';
import { OptionGroup, RowGroup, ScreenLayout, spaces, SwitchRow, Typography } from '@/design';
import { useUpdateProfile } from '@/features/common';
import { privacyText, unlockMethodSummaries } from '@/i18n/privacy';
import { useServices } from '@/services';
import { LOCK_DELAY_MINUTES } from './appLock';
import { useAppLockState, useUpdateLockSettings } from './useAppLock';
import { useSetLockEnabled } from './useSetLockEnabled';

const { lock, discreet } = privacyText;
const DELAY_OPTIONS = LOCK_DELAY_MINUTES.map((value) => ({ value, label: lock.delayNames[value] }));

export function PrivacyScreen(): ReactElement {
  const { deviceSecurity } = useServices();
  const { isEnabled, delayMinutes } = useAppLockState((state) => state.settings);
  const setLockEnabled = useSetLockEnabled();
  const updateSettings = useUpdateLockSettings();
  const { discreetMode } = useProfile();
  const updateProfile = useUpdateProfile();
  const { data: method } = useQuery(
    { queryKey: ['unlockMethod'], queryFn: () => deviceSecurity.getUnlockMethod(), staleTime: 0 },
    useAppQueryClient(),
  );
  return (
    <ScreenLayout title={privacyText.title}>
      <RowGroup>
        <SwitchRow
          icon={Lock}
          title={lock.title}
          subtitle={unlockMethodSummaries[method ?? 'passcode']}
          value={isEnabled}
          onChange={(value) => void setLockEnabled(value)}
        />
        {isEnabled && (
          <View style={styles.delay}>
            <Typography variant="label">{lock.delayLabel}</Typography>
            <OptionGroup
              label={lock.delayLabel}
              options={DELAY_OPTIONS}
              value={delayMinutes}
              onChange={(value) => updateSettings({ delayMinutes: value })}
            />
            <Typography variant="caption">
              {Platform.OS === 'android' ? lock.androidSwitcherNote : lock.switcherNote}
            </Typography>
          </View>
        )}
      </RowGroup>
      <Typography variant="caption" style={styles.note}>
        {lock.note}
      </Typography>
      <RowGroup>
        <SwitchRow
          icon={EyeOff}
          title={discreet.title}
          subtitle={discreet.subtitle}
          value={discreetMode}
          onChange={(value) => updateProfile({ discreetMode: value })}
        />
      </RowGroup>
      <Typography variant="caption" style={styles.note}>
        {discreet.note}
      </Typography>
    </ScreenLayout>
  );
}

const styles = StyleSheet.create({
  delay: { gap: spaces.md, paddingVertical: spaces.md },
  note: { marginHorizontal: spaces.lg, marginBottom: spaces.md },
});
