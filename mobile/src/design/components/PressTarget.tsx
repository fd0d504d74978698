import { useRef, type ReactElement } from 'react';
import {
  Pressable,
  StyleSheet,
  type PressableProps,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import { recordPress } from '../overlays/toast';

/** Shorter than any deliberate second tap. */
const BOUNCE_INTERVAL_MS = 100;

interface PressTargetProps extends Omit<PressableProps, 'style' | 'onPress'> {
  /** The accessible name. */
  label: string;
  onPress: () => unknown;
  style?: StyleProp<ViewStyle>;
}

/** Base of every control: it requires a label, shows the press and ignores an accidental repeat. */
export function PressTarget({
  label,
  onPress,
  style,
  role = 'button',
  ...pressableProps
}: PressTargetProps): ReactElement {
  const lastPressTime = useRef(-Infinity);

  function handlePress(): void {
    const pressTime = performance.now();
    if (role === 'button' && pressTime - lastPressTime.current < BOUNCE_INTERVAL_MS) return;
    lastPressTime.current = pressTime;
    recordPress();
    onPress();
  }

  return (
    <Pressable
      {...pressableProps}
      role={role}
      aria-label={label}
      onPress={handlePress}
      style={({ pressed }) => [
        style,
        pressed && styles.pressed,
        pressableProps.disabled && styles.disabled,
      ]}
    />
  );
}

const styles = StyleSheet.create({
  pressed: { opacity: 0.72, transform: [{ scale: 0.98 }] },
  disabled: { opacity: 0.5 },
});
