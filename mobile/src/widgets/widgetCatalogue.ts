// The app config and the iOS layout registry load this module, so it has no imports.

export const WIDGET_KINDS = ['medication', 'water', 'weight'] as const;
/** Also the name of the widget's tracker, route and colour. */
export type WidgetKind = (typeof WIDGET_KINDS)[number];

/** `name` identifies a placed widget to the system: changing it removes that widget. */
export const WIDGET_CATALOGUE: Record<
  WidgetKind,
  { name: string; title: string; description: string }
> = {
  medication: {
    name: 'MedicationWidget',
    title: 'Next dose',
    description: 'When your next dose is planned.',
  },
  water: { name: 'WaterWidget', title: 'Water', description: 'Water today and your daily goal.' },
  weight: {
    name: 'WeightWidget',
    title: 'Weight',
    description: 'Your latest weight and the change over 30 days.',
  },
};
