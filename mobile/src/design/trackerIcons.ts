import type { Tracker } from '@cairnwell/core/entities';
import type { LucideIcon } from 'lucide-react-native';
import CalendarCheck from 'lucide-react-native/icons/calendar-check';
import Droplet from 'lucide-react-native/icons/droplet';
import Footprints from 'lucide-react-native/icons/footprints';
import Heart from 'lucide-react-native/icons/heart';
import HeartPulse from 'lucide-react-native/icons/heart-pulse';
import PillBottle from 'lucide-react-native/icons/pill-bottle';
import Scale from 'lucide-react-native/icons/scale';
import Syringe from 'lucide-react-native/icons/syringe';
import Utensils from 'lucide-react-native/icons/utensils';

/** A tracker's name is also its colour name. */
export const trackerIcons: Record<Tracker, LucideIcon> = {
  medication: Syringe,
  weight: Scale,
  water: Droplet,
  food: Utensils,
  movement: Footprints,
  wellbeing: Heart,
  otherMedicines: PillBottle,
  readings: HeartPulse,
};

/** Replaces the syringe and the tablet in discreet mode. */
export const discreetDoseIcon: LucideIcon = CalendarCheck;
