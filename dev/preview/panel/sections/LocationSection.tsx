import type { ReactElement } from 'react';
import { useStore } from 'zustand';
import { SelectRow } from '../SelectRow';
import type { SectionProps } from './sectionProps';

const REPLAY_OPTIONS = [
  { value: 'walk', label: 'Walking' },
  { value: 'run', label: 'Running' },
  { value: 'ride', label: 'Cycling' },
  { value: 'off', label: 'No signal' },
] as const;
const TILE_OPTIONS = [
  { value: 'load', label: 'Load' },
  { value: 'fail', label: 'Fail' },
] as const;

export function LocationSection({ services: { location, map } }: SectionProps): ReactElement {
  const replay = useStore(location.state, (state) => state.replay);
  const { hasTileFailure } = useStore(map.state);
  return (
    <>
      <SelectRow
        label="Replay a route while recording"
        value={replay}
        options={REPLAY_OPTIONS}
        onChange={(value) => location.state.setState({ replay: value })}
      />
      <SelectRow
        label="Map tiles"
        value={hasTileFailure ? 'fail' : 'load'}
        options={TILE_OPTIONS}
        onChange={(value) => map.state.setState({ hasTileFailure: value === 'fail' })}
      />
    </>
  );
}
