import {
  use,
  useImperativeHandle,
  useRef,
  type ReactElement,
  type ReactNode,
  type Ref,
} from 'react';
import type { Control, FieldPathByValue, FieldValues } from 'react-hook-form';
import { View, type HostInstance } from 'react-native';
import { Typography } from '../components/Typography';
import { createThemedStyles } from '../theme';
import { radii, spaces } from '../tokens';
import { useAnnouncement } from '../useAnnouncement';
import { RevealFieldContext } from './FormScrollView';

/** Connects a field to the form value at `name`, which must have type `Value`. */
export interface FormFieldProps<Values extends FieldValues, Output, Value> {
  control: Control<Values, unknown, Output>;
  name: FieldPathByValue<Values, Value>;
}

/** The `field.ref` of `useController`. A refused submit calls `focus` on its first invalid field. */
export type FieldRef = Ref<{ focus(): void }>;

interface FieldFrameProps {
  label?: string;
  hint?: string;
  error?: string;
  /** For a field without a text input, which scrolls into view instead of taking focus. */
  ref?: FieldRef;
  children: ReactNode;
}

/** A field's label, with its error or hint below. */
export function FieldFrame({ label, hint, error, ref, children }: FieldFrameProps): ReactElement {
  const styles = useFieldStyles();
  const frameRef = useRef<HostInstance>(null);
  const revealField = use(RevealFieldContext);
  useImperativeHandle(ref, () => ({ focus: () => revealField?.(frameRef.current) }));
  useAnnouncement(error);
  return (
    <View ref={frameRef} style={styles.frame}>
      {label ? <Typography variant="label">{label}</Typography> : null}
      {children}
      {error ? (
        <Typography role="alert" variant="captionStrong" color="error">
          {error}
        </Typography>
      ) : null}
      {hint && !error ? <Typography variant="caption">{hint}</Typography> : null}
    </View>
  );
}

export const useFieldStyles = createThemedStyles(({ colors, borderWidth }) => ({
  frame: { gap: 6 },
  box: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spaces.sm,
    minHeight: 52,
    paddingHorizontal: spaces.md,
    borderRadius: radii.field,
    borderWidth,
    borderColor: colors.outline,
    backgroundColor: colors.surface,
  },
  focusedBox: { borderColor: colors.accent, boxShadow: `0 0 0 1px ${colors.accent}` },
  invalidBox: { borderColor: colors.error, boxShadow: `0 0 0 1px ${colors.error}` },
}));
