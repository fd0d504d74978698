import { render } from '@testing-library/react-native';
import { Camera, CameraView } from 'expo-camera';
import { barcodeScanner } from '../barcodeScanner';

jest.mock('expo-camera', () => ({
  CameraView: jest.fn(() => null),
  Camera: { getCameraPermissionsAsync: jest.fn(), requestCameraPermissionsAsync: jest.fn() },
}));

test.each([
  [{ granted: true, canAskAgain: true }, 'granted', 'granted'],
  [{ granted: false, canAskAgain: true }, 'undetermined', 'denied'],
  [{ granted: false, canAskAgain: false }, 'denied', 'denied'],
])('maps the permission %j', async (response, expectedStatus, expectedAnswer) => {
  jest.mocked(Camera.getCameraPermissionsAsync).mockResolvedValue(response);
  jest.mocked(Camera.requestCameraPermissionsAsync).mockResolvedValue(response);
  expect(await barcodeScanner.getPermission()).toBe(expectedStatus);
  expect(await barcodeScanner.requestPermission()).toBe(expectedAnswer);
});

test('reports codes, marking only UPC-E, and a camera that cannot start', async () => {
  const [onScan, onUnavailable] = [jest.fn(), jest.fn()];
  await render(
    <barcodeScanner.ScannerView isTorchOn onScan={onScan} onUnavailable={onUnavailable} />,
  );
  const [props] = jest.mocked(CameraView).mock.lastCall;
  props.onBarcodeScanned({ type: 'upc_e', data: '01234565' });
  props.onBarcodeScanned({ type: 'ean8', data: '01234565' });
  props.onMountError({ message: 'camera in use' });
  expect(props.enableTorch).toBe(true);
  expect(onScan.mock.calls).toEqual([
    [{ text: '01234565', isUpcE: true }],
    [{ text: '01234565', isUpcE: false }],
  ]);
  expect(onUnavailable).toHaveBeenCalledTimes(1);
});
