import { useState, type ReactElement } from 'react';
import { useStore } from 'zustand';
import { SelectRow } from '../SelectRow';
import type { SectionProps } from './sectionProps';

const METHOD_OPTIONS = [
  { value: 'faceId', label: 'Face ID' },
  { value: 'touchId', label: 'Touch ID' },
  { value: 'biometrics', label: 'Android biometrics' },
  { value: 'passcode', label: 'Passcode only' },
  { value: 'none', label: 'None' },
] as const;
const RESPONSE_OPTIONS = [
  { value: 'confirm', label: 'Succeeds' },
  { value: 'cancel', label: 'Is cancelled' },
  { value: 'refuse', label: 'Refuses' },
  { value: 'throw', label: 'Fails' },
  { value: 'hang', label: 'Hangs' },
] as const;

export function AppLockSection({ services: { deviceSecurity } }: SectionProps): ReactElement {
  const { method, response, promptCount, isAppSwitcherProtected } = useStore(deviceSecurity.state);
  const [isAway, setIsAway] = useState(false);

  function toggleVisibility(): void {
    deviceSecurity.setAppVisibility?.(isAway);
    setIsAway(!isAway);
  }

  return (
    <>
      <SelectRow
        label="Screen lock"
        value={method}
        options={METHOD_OPTIONS}
        onChange={(value) => deviceSecurity.state.setState({ method: value })}
      />
      <SelectRow
        label="Unlock prompt"
        value={response}
        options={RESPONSE_OPTIONS}
        onChange={(value) => deviceSecurity.state.setState({ response: value })}
      />
      <button type="button" onClick={toggleVisibility}>
        {isAway ? 'Return to the app' : 'Leave the app'}
      </button>
      <p>
        Prompts: {promptCount}. App switcher: {isAppSwitcherProtected ? 'hidden' : 'visible'}.
      </p>
    </>
  );
}
