import type { ScannedCode } from '@cairnwell/core/products';
import { createElement, useEffect, type ComponentType, type ReactElement } from 'react';
import { createStore, useStore, type StoreApi } from 'zustand';
import type { BarcodeScanner, ScannerViewProps } from '@/services';
import type { FakePermissions } from './permissions';

/** What the camera is pointed at. */
type CameraSource = { type: 'empty' | 'failure' | 'webcam' } | { type: 'image'; url: string };

export interface CameraFeedProps extends ScannerViewProps {
  /** Without it the feed comes from the computer's camera. */
  imageUrl?: string;
}

export interface FakeBarcodeScanner extends BarcodeScanner {
  state: StoreApi<{ source: CameraSource }>;
  /** Delivers `text` without decoding a picture. Returns false when no scanner is on screen. */
  emitCode(text: string): boolean;
}

/** Without `CameraFeed`, as in a test that has no DOM, codes come only from `emitCode`. */
export function createFakeBarcodeScanner(
  permissions: FakePermissions,
  CameraFeed: ComponentType<CameraFeedProps> | undefined,
): FakeBarcodeScanner {
  const state = createStore<{ source: CameraSource }>(() => ({ source: { type: 'empty' } }));
  const listeners = new Set<(code: ScannedCode) => void>();

  function FakeScannerView(props: ScannerViewProps): ReactElement | null {
    const { onScan, onUnavailable } = props;
    const { source } = useStore(state);
    useEffect(() => {
      listeners.add(onScan);
      return () => void listeners.delete(onScan);
    }, [onScan]);
    useEffect(() => {
      if (source.type === 'failure') onUnavailable();
    }, [source, onUnavailable]);
    if (!CameraFeed) return null;
    if (source.type === 'image')
      return createElement(CameraFeed, { ...props, imageUrl: source.url });
    return source.type === 'webcam' ? createElement(CameraFeed, props) : null;
  }

  return {
    state,
    getPermission: async () => permissions.getStatus('camera'),
    requestPermission: async () => permissions.requestPermission('camera'),
    ScannerView: FakeScannerView,
    emitCode(text) {
      for (const listener of [...listeners]) listener({ text, isUpcE: false });
      return listeners.size > 0;
    },
  };
}
