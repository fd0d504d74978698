import type { Tracker, WeightUnit } from '@cairnwell/core/entities';

export const profileText = {
  title: 'Profile',
  details: 'Your details',
  account: 'Account',
  email: 'Email',
  emailWithheld: 'Not shared',
  notSet: 'Not set',
  name: 'Name',
  height: 'Height',
  heightParts: {
    cm: { label: 'Height', unit: 'cm' },
    feet: { label: 'Height, feet', unit: 'ft' },
    inches: { label: 'Height, inches', unit: 'in' },
  },
  units: 'Units',
  goalWeight: 'Goal weight',
  goalHint: 'With a height and a goal, your cairn grows as you go.',
  saved: 'Details saved',
};

/** The weight unit also decides how lengths are shown. */
export const bodyUnitOptions: readonly { value: WeightUnit; label: string }[] = [
  { value: 'stLb', label: 'Stones and feet' },
  { value: 'kg', label: 'Kilos and cm' },
];

export const trackerDescriptions: Record<Tracker, string> = {
  medication: 'Your prescribed plan and doses',
  weight: 'Weigh-ins and measurements',
  water: 'Drinks and a daily goal',
  food: 'Meals, calories and protein',
  movement: 'Walks, workouts and steps',
  wellbeing: 'Mood, energy and symptoms',
  otherMedicines: 'A daily checklist of anything else you take',
  readings: 'Blood pressure, glucose and HbA1c',
};
