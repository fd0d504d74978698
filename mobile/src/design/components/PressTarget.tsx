import type { ReactElement } from 'react';
import {
  Pressable,
  StyleSheet,
  type PressableProps,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import { recordPress } from '../overlays/toast';
import { createPressHandler } from '../taps/doubleTap';

interface PressTargetProps extends Omit<PressableProps, 'style' | 'onPress'> {
  /** The accessible name. */
  label: string;
  onPress: () => unknown;
  /** Accepts fast repeated taps, as a stepper or keypad key must. */
  isRepeatable?: boolean;
  style?: StyleProp<ViewStyle>;
}

/** Base of every control: it requires a label, shows the press and follows the double-tap rule. */
export function PressTarget({
  label,
  onPress,
  isRepeatable,
  style,
  role = 'button',
  ...pressableProps
}: PressTargetProps): ReactElement {
  const handlePress = createPressHandler(() => {
    recordPress();
    onPress();
  }, isRepeatable);

  return (
    <Pressable
      {...pressableProps}
      role={role}
      aria-label={label}
      onPress={handlePress}
      // Without this handler, iOS activates a control for VoiceOver by simulating a touch.
      onAccessibilityTap={pressableProps.disabled ? undefined : () => handlePress()}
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
