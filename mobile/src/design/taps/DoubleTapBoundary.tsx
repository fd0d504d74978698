import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View, type GestureResponderEvent } from 'react-native';
import { classifyTouch, endRepeatTouch } from './doubleTap';

function isMouseEvent({ nativeEvent }: GestureResponderEvent): boolean {
  return 'type' in nativeEvent && String(nativeEvent.type).startsWith('mouse');
}

/** Cancelling a browser's `mousedown` keeps the focus where it is, but its click still follows. */
function handleGrant(event: GestureResponderEvent): void {
  if (isMouseEvent(event)) event.preventDefault();
}

/** Cancelling a browser's `touchend` prevents both the change of focus and the click. */
function handleRelease(event: GestureResponderEvent): void {
  if (isMouseEvent(event)) return;
  event.preventDefault();
  endRepeatTouch();
}

/** Captures the second tap of a double tap, so that no descendant receives it. */
export function DoubleTapBoundary({ children }: { children: ReactNode }): ReactElement {
  return (
    <View
      onStartShouldSetResponderCapture={({ nativeEvent }) => classifyTouch(nativeEvent)}
      onResponderGrant={handleGrant}
      onResponderRelease={handleRelease}
      style={styles.boundary}
    >
      {children}
    </View>
  );
}

const styles = StyleSheet.create({ boundary: { flex: 1 } });
