import type { GestureResponderEvent } from 'react-native';

/** From the first tap's release to the second's contact: the platforms' 300 ms, plus a margin. */
const DOUBLE_TAP_TIMEOUT_MS = 350;
/** In points. Below `MIN_TARGET_SIZE`, so that a quick tap on the adjacent control is accepted. */
const DOUBLE_TAP_RADIUS = 28;

type TouchPoint = Pick<GestureResponderEvent['nativeEvent'], 'pageX' | 'pageY' | 'timestamp'>;

/** A keyboard or screen-reader press has no position. A browser's click has only `timeStamp`. */
interface PressEvent {
  nativeEvent?: Partial<TouchPoint>;
  timeStamp: number;
}

/** The release of the latest tap that activated a control. */
let firstTap: TouchPoint | null = null;
let isLatestTouchRepeat = false;

function readTouchPoint(event: PressEvent | undefined): TouchPoint | null {
  if (!event?.nativeEvent) return null;
  const { pageX = 0, pageY = 0, timestamp = event.timeStamp } = event.nativeEvent;
  return pageX === 0 && pageY === 0 ? null : { pageX, pageY, timestamp };
}

/**
 * Classifies a touch as it starts, and returns whether it is the second tap of a double tap. It
 * compares the events' own timestamps, so a busy JavaScript thread does not change the result.
 */
export function classifyTouch({ pageX, pageY, timestamp }: TouchPoint): boolean {
  isLatestTouchRepeat =
    firstTap !== null &&
    Math.abs(timestamp - firstTap.timestamp) <= DOUBLE_TAP_TIMEOUT_MS &&
    Math.hypot(pageX - firstTap.pageX, pageY - firstTap.pageY) <= DOUBLE_TAP_RADIUS;
  return isLatestTouchRepeat;
}

/** Ends a repeat touch that no click follows. */
export function endRepeatTouch(): void {
  isLatestTouchRepeat = false;
}

/** Returns whether the latest touch is the second tap of a double tap. */
export function isRepeatTouch(): boolean {
  return isLatestTouchRepeat;
}

/**
 * Returns the `onPress` of a `Pressable` or `Text`, which makes its tap the first of a possible
 * double tap. With `isRepeatable`, as on a stepper or keypad, the next tap is always accepted.
 */
export function createPressHandler(
  onPress: () => unknown,
  isRepeatable = false,
): (event?: PressEvent) => void {
  return (event) => {
    const touchPoint = readTouchPoint(event);
    // A browser sends a mouse click even though `DoubleTapBoundary` holds the responder.
    if (touchPoint && isLatestTouchRepeat) return;
    firstTap = isRepeatable ? null : touchPoint;
    onPress();
  };
}
