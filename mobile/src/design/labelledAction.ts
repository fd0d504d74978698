export interface LabelledAction {
  label: string;
  onPress: () => unknown;
}
