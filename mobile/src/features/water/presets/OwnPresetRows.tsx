import type { DrinkPreset } from '@cairnwell/core/entities';
import { formatDrinkVolume } from '@cairnwell/core/units';
import { useState, type ReactElement } from 'react';
import { useProfile } from '@/data';
import { MenuRow, RowGroup } from '@/design';
import { waterText } from '@/i18n/water';
import { DrinkPresetSheet } from './DrinkPresetSheet';
import { useOwnPresets } from './useOwnPresets';

export function OwnPresetRows(): ReactElement {
  const { volumeUnit } = useProfile();
  const presets = useOwnPresets();
  const [editedPreset, setEditedPreset] = useState<DrinkPreset | null>(null);
  return (
    <>
      <RowGroup title={waterText.presets.ownTitle}>
        {presets.map((preset) => (
          <MenuRow
            key={preset.id}
            title={preset.name}
            value={formatDrinkVolume(preset.ml, volumeUnit)}
            onPress={() => setEditedPreset(preset)}
          />
        ))}
      </RowGroup>
      {editedPreset && (
        <DrinkPresetSheet preset={editedPreset} onClose={() => setEditedPreset(null)} />
      )}
    </>
  );
}
