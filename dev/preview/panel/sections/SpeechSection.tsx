import type { ReactElement } from 'react';
import { useStore } from 'zustand';
import type { SpeechErrorCode } from '@/services';
import { SelectRow } from '../SelectRow';
import type { SectionProps } from './sectionProps';

const OUTCOME_OPTIONS: readonly { value: SpeechErrorCode | 'success'; label: string }[] = [
  { value: 'success', label: 'Heard' },
  { value: 'noSpeech', label: 'Silence' },
  { value: 'network', label: 'Connection lost' },
  { value: 'interrupted', label: 'Interrupted' },
  { value: 'audioCapture', label: 'Microphone in use' },
  { value: 'busy', label: 'Recogniser busy' },
  { value: 'unavailable', label: 'No recogniser' },
  { value: 'languageUnsupported', label: 'No British English' },
  { value: 'permissionDenied', label: 'Not allowed' },
  { value: 'unknown', label: 'Unknown error' },
];

export function SpeechSection({ services: { speech } }: SectionProps): ReactElement {
  const { phrase, errorCode } = useStore(speech.script);
  return (
    <>
      <label className="row">
        Speak hears
        <textarea
          rows={3}
          value={phrase}
          onChange={(event) => speech.script.setState({ phrase: event.target.value })}
        />
      </label>
      <SelectRow
        label="Outcome"
        value={errorCode ?? 'success'}
        options={OUTCOME_OPTIONS}
        onChange={(outcome) =>
          speech.script.setState({ errorCode: outcome === 'success' ? null : outcome })
        }
      />
    </>
  );
}
