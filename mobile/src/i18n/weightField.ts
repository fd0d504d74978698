export const weightFieldText = {
  formatStonesLabel: (label: string): string => `${label}, stones`,
  formatPoundsLabel: (label: string): string => `${label}, pounds`,
};
