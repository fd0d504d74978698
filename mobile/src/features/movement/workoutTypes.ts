import type { WorkoutKind } from '@cairnwell/core/entities';
import type { LucideIcon } from 'lucide-react-native';
import Bike from 'lucide-react-native/icons/bike';
import Dumbbell from 'lucide-react-native/icons/dumbbell';
import Flower from 'lucide-react-native/icons/flower-2';
import Footprints from 'lucide-react-native/icons/footprints';
import SportShoe from 'lucide-react-native/icons/sport-shoe';
import Timer from 'lucide-react-native/icons/timer';
import Users from 'lucide-react-native/icons/users';
import WavesLadder from 'lucide-react-native/icons/waves-ladder';
import { workoutNames } from '@/i18n/movement';

export const workoutIcons: Record<WorkoutKind, LucideIcon> = {
  walk: Footprints,
  run: SportShoe,
  ride: Bike,
  strength: Dumbbell,
  swim: WavesLadder,
  class: Users,
  yoga: Flower,
  other: Timer,
};

export const WORKOUT_TYPE_OPTIONS = (['walk', 'run', 'ride', 'strength'] as const).map((value) => ({
  value,
  label: workoutNames[value],
}));
