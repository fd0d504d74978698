import { buildBuiltInPreset, BUILT_IN_DRINKS, type BuiltInDrink } from '@cairnwell/core/water';
import type { LucideIcon } from 'lucide-react-native';
import Citrus from 'lucide-react-native/icons/citrus';
import Coffee from 'lucide-react-native/icons/coffee';
import CupSoda from 'lucide-react-native/icons/cup-soda';
import GlassWater from 'lucide-react-native/icons/glass-water';
import Leaf from 'lucide-react-native/icons/leaf';
import Plus from 'lucide-react-native/icons/plus';
import { useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { spaces, SurfaceCard } from '@/design';
import { waterText } from '@/i18n/water';
import { DrinkPresetButton, type PresetLoggingProps } from './DrinkPresetButton';
import { DrinkPresetSheet } from './DrinkPresetSheet';
import { DrinkTile } from './DrinkTile';
import { useOwnPresets } from './useOwnPresets';

const BUILT_IN_ICONS: Record<BuiltInDrink, LucideIcon> = {
  tea: Leaf,
  coffee: Coffee,
  squash: Citrus,
};

export function DrinkPresetsCard(loggingProps: PresetLoggingProps): ReactElement {
  const text = waterText.presets;
  const ownPresets = useOwnPresets();
  const [isCreating, setIsCreating] = useState(false);
  return (
    <SurfaceCard role="group" aria-label={text.label} style={styles.card}>
      {BUILT_IN_DRINKS.map((drink) => (
        <DrinkPresetButton
          key={drink}
          preset={buildBuiltInPreset(drink, text.names[drink])}
          icon={BUILT_IN_ICONS[drink]}
          {...loggingProps}
        />
      ))}
      {ownPresets.map((preset) => (
        <DrinkPresetButton
          key={preset.id}
          preset={preset}
          icon={preset.item ? CupSoda : GlassWater}
          {...loggingProps}
        />
      ))}
      <DrinkTile
        label={text.create}
        icon={Plus}
        title={text.create}
        onPress={() => setIsCreating(true)}
      />
      {isCreating && <DrinkPresetSheet onClose={() => setIsCreating(false)} />}
    </SurfaceCard>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', flexWrap: 'wrap', gap: 0, padding: spaces.sm },
});
