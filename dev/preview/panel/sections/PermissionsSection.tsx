import type { ReactElement } from 'react';
import { useStore } from 'zustand';
import { PERMISSION_NAMES, type PermissionName } from '../../../fakes/permissions';
import { APP_SETTINGS_URL } from '../../../fakes/system';
import { SelectRow } from '../SelectRow';
import type { SectionProps } from './sectionProps';

const PERMISSION_LABELS: Record<PermissionName, string> = {
  notifications: 'Notifications',
  health: 'Health store',
  location: 'Location',
  microphone: 'Microphone',
  camera: 'Camera',
};
const STATUS_OPTIONS = [
  { value: 'undetermined', label: 'Not asked' },
  { value: 'granted', label: 'Granted' },
  { value: 'denied', label: 'Denied' },
] as const;
const ANSWER_OPTIONS = [
  { value: 'granted', label: 'Allow' },
  { value: 'denied', label: 'Deny' },
] as const;

export function PermissionsSection({
  services: { permissions, system },
}: SectionProps): ReactElement {
  const { statuses, nextAnswer } = useStore(permissions.state);
  const hasOpenedSettings = useStore(system.openedUrls).at(-1) === APP_SETTINGS_URL;
  return (
    <>
      {hasOpenedSettings && (
        <p role="status">The app opened the phone’s settings. Change its permissions here.</p>
      )}
      {PERMISSION_NAMES.map((name) => (
        <SelectRow
          key={name}
          label={PERMISSION_LABELS[name]}
          value={statuses[name] ?? 'undetermined'}
          options={STATUS_OPTIONS}
          onChange={(status) => permissions.setStatus(name, status)}
        />
      ))}
      <SelectRow
        label="When the app asks"
        value={nextAnswer}
        options={ANSWER_OPTIONS}
        onChange={(answer) => permissions.setNextAnswer(answer)}
      />
    </>
  );
}
