import NativeDateTimePicker, {
  DateTimePickerAndroid,
} from '@react-native-community/datetimepicker';
import { act, fireEvent, render, screen } from '@testing-library/react-native';
import type { ReactNode } from 'react';
import { Platform } from 'react-native';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { ServicesContext } from '@/services';
import { createMemoryServices } from '../../../../dev/fakes/createMemoryServices';
import { DeviceDateTimePicker } from '../DeviceDateTimePicker';

jest.mock('@react-native-community/datetimepicker', () => ({
  __esModule: true,
  default: jest.fn(() => null),
  DateTimePickerAndroid: { open: jest.fn(), dismiss: jest.fn(() => Promise.resolve(true)) },
}));

const SELECTED_DATE = new Date('2027-03-01T09:00');
const CHANGE_EVENT = { nativeEvent: { timestamp: SELECTED_DATE.getTime(), utcOffset: 0 } };
const METRICS = {
  frame: { x: 0, y: 0, width: 390, height: 844 },
  insets: { top: 47, right: 0, bottom: 34, left: 0 },
};
const services = createMemoryServices();
const props = {
  label: 'Date',
  mode: 'date',
  value: new Date('2027-03-08T09:00'),
  onConfirm: jest.fn(),
  onDismiss: jest.fn(),
} as const;

function Providers({ children }: { children: ReactNode }) {
  return (
    <SafeAreaProvider initialMetrics={METRICS}>
      <ServicesContext value={services}>{children}</ServicesContext>
    </SafeAreaProvider>
  );
}

function renderPicker(platform: 'ios' | 'android') {
  jest.replaceProperty(Platform, 'OS', platform);
  return render(<DeviceDateTimePicker {...props} />, { wrapper: Providers });
}

function getDialogOptions() {
  return jest.mocked(DateTimePickerAndroid.open).mock.lastCall?.[0];
}

beforeEach(() => jest.clearAllMocks());

test('iOS confirms the selection only when Done is pressed', async () => {
  await renderPicker('ios');
  await act(() =>
    jest
      .mocked(NativeDateTimePicker)
      .mock.lastCall?.[0].onValueChange?.(CHANGE_EVENT, SELECTED_DATE),
  );
  expect(props.onConfirm).not.toHaveBeenCalled();
  await fireEvent.press(screen.getByRole('button', { name: 'Done' }));
  expect(props.onConfirm).toHaveBeenCalledWith(SELECTED_DATE);
});

test('Android opens one dialog across renders and calls the latest handler', async () => {
  await renderPicker('android');
  const onConfirm = jest.fn();
  await screen.rerender(<DeviceDateTimePicker {...props} onConfirm={onConfirm} />);
  getDialogOptions()?.onValueChange?.(CHANGE_EVENT, SELECTED_DATE);
  expect(DateTimePickerAndroid.open).toHaveBeenCalledTimes(1);
  expect(onConfirm).toHaveBeenCalledWith(SELECTED_DATE);
  await screen.unmount();
  expect(DateTimePickerAndroid.dismiss).toHaveBeenCalledWith('date');
});

test('Android reports a dialog that cannot open, and dismisses it', async () => {
  await renderPicker('android');
  const error = new Error('no activity');
  getDialogOptions()?.onError?.(error);
  expect(services.crashReporter.reportedErrors).toEqual([error]);
  expect(props.onDismiss).toHaveBeenCalledTimes(1);
});
