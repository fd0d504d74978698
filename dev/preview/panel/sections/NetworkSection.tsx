import type { ReactElement } from 'react';
import { useStore } from 'zustand';
import type { SectionProps } from './sectionProps';

export function NetworkSection({ services: { network } }: SectionProps): ReactElement {
  const { isOffline } = useStore(network.state);
  return (
    <label className="row">
      Offline
      <input
        type="checkbox"
        role="switch"
        checked={isOffline}
        onChange={(event) => network.setOffline(event.target.checked)}
      />
    </label>
  );
}
