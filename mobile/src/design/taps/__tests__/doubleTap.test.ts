import { classifyTouch, createPressHandler } from '../doubleTap';

/** Sends a phone's touch events, 80 ms apart, and returns whether the control was activated. */
function sendTap(timestamp: number, { pageX = 100, isRepeatable = false } = {}) {
  const onPress = jest.fn();
  classifyTouch({ pageX, pageY: 700, timestamp });
  createPressHandler(
    onPress,
    isRepeatable,
  )({
    nativeEvent: { pageX, pageY: 700, timestamp: timestamp + 80 },
    timeStamp: 0,
  });
  return onPress.mock.calls.length === 1;
}

beforeEach(() => createPressHandler(jest.fn())());

test.each([
  [40, false],
  [300, false],
  [400, true],
])('a tap %i ms after a release is accepted: %s', (intervalMs, expected) => {
  expect([sendTap(1000), sendTap(1080 + intervalMs)]).toEqual([true, expected]);
});

test.each([
  [20, false],
  [44, true],
])('a quick tap %i points away is accepted: %s', (distance, expected) => {
  expect([sendTap(1000), sendTap(1150, { pageX: 100 + distance })]).toEqual([true, expected]);
});

test('a stepper takes fast repeats, unless it has just appeared under the finger', () => {
  const stepper = { isRepeatable: true };
  expect([sendTap(1000, stepper), sendTap(1120, stepper)]).toEqual([true, true]);
  expect([sendTap(5000), sendTap(5120, stepper)]).toEqual([true, false]);
});

test('a keyboard or screen-reader press is accepted straight after an ignored tap', () => {
  const onPress = jest.fn();
  sendTap(1000);
  sendTap(1120);
  createPressHandler(onPress)({ nativeEvent: {}, timeStamp: 1210 });
  createPressHandler(onPress)({ nativeEvent: { pageX: 0, pageY: 0 }, timeStamp: 1220 });
  expect(onPress).toHaveBeenCalledTimes(2);
});
