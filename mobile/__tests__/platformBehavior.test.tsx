import { act, fireEvent, render, screen, within } from '@testing-library/react-native';
import { router } from 'expo-router';
import { renderRouter } from 'expo-router/testing-library';
import { BackHandler, Keyboard, Platform, ScrollView, View } from 'react-native';
import { create } from 'zustand';
import {
  ActionButton,
  BottomSheet,
  ConfirmationOutlet,
  deferToasts,
  dismissToast,
  DoubleTapBoundary,
  requestConfirmation,
  ScreenLayout,
  showToast,
  TextField,
} from '@/design';

const isIos = Platform.OS === 'ios';
const listHostViews = (type: string) => screen.container.queryAll((node) => node.type === type);

afterEach(() => jest.restoreAllMocks());

test('iOS presents no modal for two nested sheets and a dialog', async () => {
  await render(
    <>
      <BottomSheet title="Choose a food" onClose={jest.fn()}>
        <BottomSheet title="Portion" onClose={jest.fn()} />
      </BottomSheet>
      <ConfirmationOutlet />
    </>,
  );
  const handleAnswer = jest.fn();
  await act(() => {
    void requestConfirmation({ title: 'Discard?', confirmLabel: 'Discard' }).then(handleAnswer);
  });

  expect(listHostViews('Modal')).toHaveLength(isIos ? 0 : 3);
  await fireEvent.press(screen.getByRole('button', { name: 'Discard' }));
  expect(handleAnswer).toHaveBeenCalledWith(true);
});

test('only the topmost sheet draws a toast, and the screen draws it after the last closes', async () => {
  const useSheetCount = create(() => 1);
  // A nested Modal has its own window, but in the test's tree it descends from the covered one.
  const queryOptions = { includeHiddenElements: true };
  await renderRouter({
    index: function SheetScreen() {
      const sheetCount = useSheetCount();
      return (
        <ScreenLayout title="Food">
          {sheetCount > 0 && (
            <BottomSheet title="Choose a food" onClose={jest.fn()}>
              <View testID="nested">
                {sheetCount > 1 && <BottomSheet title="Portion" onClose={jest.fn()} />}
              </View>
            </BottomSheet>
          )}
        </ScreenLayout>
      );
    },
  });
  await act(() => showToast({ message: 'Saved' }));
  expect(screen.getAllByText('Saved', queryOptions)).toHaveLength(1);
  await act(() => useSheetCount.setState(2));
  expect(screen.getAllByText('Saved', queryOptions)).toHaveLength(1);
  expect(
    within(screen.getByTestId('nested', queryOptions)).getAllByText('Saved', queryOptions),
  ).toHaveLength(1);
  await act(() => useSheetCount.setState(0));
  expect(screen.getAllByText('Saved', queryOptions)).toHaveLength(1);
  await act(dismissToast);
});

test('a deferred toast that is dismissed, as at sign-out, never appears', async () => {
  await render(<BottomSheet title="Portion" onClose={jest.fn()} />);
  const resumeToasts = deferToasts();
  showToast({ message: 'Saved' });
  await act(dismissToast);
  await act(resumeToasts);
  expect(screen.queryByText('Saved')).toBeNull();
});

test('iOS scrolls to the focused field when the keyboard shortens the form', async () => {
  jest.spyOn(ScrollView.prototype, 'getInnerViewRef').mockReturnValue({});
  jest
    .spyOn(View.prototype, 'measureLayout')
    .mockImplementation((_ancestor, onSuccess) => onSuccess(0, 500, 300, 52));
  const scrollTo = jest.spyOn(ScrollView.prototype, 'scrollTo');
  await render(
    <BottomSheet title="Quick add" onClose={jest.fn()}>
      <TextField label="Protein" />
    </BottomSheet>,
  );

  await fireEvent(screen.getByLabelText('Protein'), 'focus');
  const [scrollView] = listHostViews('RCTScrollView');
  await fireEvent(scrollView, 'layout', { nativeEvent: { layout: { height: 300 } } });

  expect(scrollTo.mock.calls).toEqual(isIos ? [[{ y: 284 }]] : []);
});

test('a field that takes focus from a second tap gives it up, and keeps it from a later tap', async () => {
  const dismissKeyboard = jest.spyOn(Keyboard, 'dismiss');
  const createTouch = (timestamp: number) => ({
    nativeEvent: { pageX: 90, pageY: 500, timestamp },
  });
  await render(
    <DoubleTapBoundary>
      <ActionButton label="Add weight" onPress={jest.fn()} />
      <TextField label="Weight" />
    </DoubleTapBoundary>,
  );
  async function tapField(timestamp: number) {
    const isCaptured = screen.root.props.onStartShouldSetResponderCapture(createTouch(timestamp));
    await fireEvent(screen.getByLabelText('Weight'), 'touchStart');
    await fireEvent(screen.getByLabelText('Weight'), 'focus');
    await fireEvent(screen.getByLabelText('Weight'), 'blur');
    return { isCaptured, dismissCount: dismissKeyboard.mock.calls.length };
  }

  await fireEvent(screen.getByRole('button'), 'press', createTouch(1000));
  expect(await tapField(1200)).toEqual({ isCaptured: true, dismissCount: 1 });
  expect(await tapField(2000)).toEqual({ isCaptured: false, dismissCount: 1 });
});

test('the Android back button returns to the previous step, only on the focused screen', async () => {
  const listeners = new Set<() => unknown>();
  jest.spyOn(BackHandler, 'addEventListener').mockImplementation((_name, listener) => {
    listeners.add(listener);
    return { remove: () => listeners.delete(listener) };
  });
  const pressBack = () => act(() => [...listeners].reverse().some((listener) => listener()));
  const onBack = jest.fn();
  await renderRouter({
    index: () => <ScreenLayout title="Home" />,
    review: () => <ScreenLayout title="Review" onBack={onBack} />,
    help: () => <ScreenLayout title="Help" />,
  });
  await act(() => router.push('/review'));
  await act(() => router.push('/help'));

  await pressBack();
  expect(onBack).not.toHaveBeenCalled();
  await pressBack();
  expect(onBack).toHaveBeenCalledTimes(isIos ? 0 : 1);
});
