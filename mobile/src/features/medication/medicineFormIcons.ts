import type { MedicineForm } from '@cairnwell/core/entities';
import type { LucideIcon } from 'lucide-react-native';
import Pill from 'lucide-react-native/icons/pill';
import { trackerIcons } from '@/design';

export const medicineFormIcons: Record<MedicineForm, LucideIcon> = {
  injection: trackerIcons.medication,
  tablet: Pill,
};
