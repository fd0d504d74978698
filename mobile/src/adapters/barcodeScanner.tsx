import { Camera, CameraView, type BarcodeSettings } from 'expo-camera';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import type { BarcodeScanner, ScannerViewProps } from '@/services';
import { createPermissionService } from './permissionService';

const BARCODE_SETTINGS: BarcodeSettings = {
  barcodeTypes: ['ean13', 'ean8', 'upc_a', 'upc_e', 'qr'],
};

function CameraScannerView({ isTorchOn, onScan, onUnavailable }: ScannerViewProps): ReactElement {
  return (
    <CameraView
      facing="back"
      enableTorch={isTorchOn}
      barcodeScannerSettings={BARCODE_SETTINGS}
      onBarcodeScanned={({ type, data }) => onScan({ text: data, isUpcE: type === 'upc_e' })}
      onMountError={onUnavailable}
      style={StyleSheet.absoluteFill}
    />
  );
}

/** Refers to expo-camera only inside functions, so that it is not evaluated until Scan opens. */
export const barcodeScanner: BarcodeScanner = {
  ...createPermissionService(
    () => Camera.getCameraPermissionsAsync(),
    () => Camera.requestCameraPermissionsAsync(),
  ),
  ScannerView: CameraScannerView,
};
