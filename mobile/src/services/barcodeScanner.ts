import type { ScannedCode } from '@cairnwell/core/products';
import type { ComponentType } from 'react';
import type { PermissionService } from './system';

export interface ScannerViewProps {
  isTorchOn: boolean;
  /** Called repeatedly while a code is in view. */
  onScan: (code: ScannedCode) => void;
  /** Called when the camera cannot start. */
  onUnavailable: () => void;
}

/** Reads product barcodes and QR codes on the device. No image is stored or sent. */
export interface BarcodeScanner extends PermissionService {
  /** The back camera's picture, which fills its parent. The camera runs while it is mounted. */
  ScannerView: ComponentType<ScannerViewProps>;
}
