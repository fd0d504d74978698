import type { WorkoutKind } from '@cairnwell/core/entities';
import type { LucideIcon } from 'lucide-react-native';
import Bike from 'lucide-react-native/icons/bike';
import Footprints from 'lucide-react-native/icons/footprints';
import SportShoe from 'lucide-react-native/icons/sport-shoe';
import { workoutNames } from '@/i18n/movement';

export const workoutIcons: Record<WorkoutKind, LucideIcon> = {
  walk: Footprints,
  run: SportShoe,
  ride: Bike,
};

export const WORKOUT_TYPE_OPTIONS = (['walk', 'run', 'ride'] as const).map((value) => ({
  value,
  label: workoutNames[value],
}));
