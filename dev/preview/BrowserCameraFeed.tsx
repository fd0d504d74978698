import { BarcodeDetector, prepareZXingModule } from 'barcode-detector/ponyfill';
import { useEffect, useEffectEvent, useRef, type CSSProperties, type ReactElement } from 'react';
import wasmUrl from 'zxing-wasm/reader/zxing_reader.wasm';
import type { CameraFeedProps } from '../fakes/barcodeScanner';

const DECODE_INTERVAL_MS = 200;
/** Without this the library downloads its decoder from a CDN. */
const MODULE_OVERRIDES = { locateFile: (): string => wasmUrl };
const VIDEO_STYLE: CSSProperties = {
  position: 'absolute',
  width: '100%',
  height: '100%',
  objectFit: 'cover',
};
/** Inside the frame that the Scan screen draws. */
const IMAGE_STYLE: CSSProperties = {
  position: 'absolute',
  top: 52,
  alignSelf: 'center',
  width: 240,
  height: 110,
  objectFit: 'contain',
};

/** Shows an image or the computer's camera, and decodes what it shows. */
export function BrowserCameraFeed({
  imageUrl,
  onScan,
  onUnavailable,
}: CameraFeedProps): ReactElement {
  const imageRef = useRef<HTMLImageElement>(null);
  const videoRef = useRef<HTMLVideoElement>(null);
  const reportCode = useEffectEvent(onScan);
  const reportFailure = useEffectEvent((error: unknown) => {
    console.warn(error);
    onUnavailable();
  });

  useEffect(() => {
    const video = videoRef.current;
    if (!video) return;
    const pendingStream = navigator.mediaDevices
      .getUserMedia({ video: { facingMode: 'environment' } })
      .then(
        (stream) => (video.srcObject = stream),
        (error: unknown) => reportFailure(error),
      );
    return () =>
      void pendingStream.then((stream) => stream?.getTracks().forEach((track) => track.stop()));
  }, [imageUrl]);

  useEffect(() => {
    prepareZXingModule({ overrides: MODULE_OVERRIDES });
    const detector = new BarcodeDetector({
      formats: ['ean_13', 'ean_8', 'upc_a', 'upc_e', 'qr_code'],
    });
    async function decodeFrame(): Promise<void> {
      const frame = videoRef.current?.videoWidth ? videoRef.current : imageRef.current;
      for (const { rawValue, format } of frame ? await detector.detect(frame) : [])
        reportCode({ text: rawValue, isUpcE: format === 'upc_e' });
    }
    const timer = setInterval(() => {
      decodeFrame().catch((error: unknown) => reportFailure(error));
    }, DECODE_INTERVAL_MS);
    return () => clearInterval(timer);
  }, []);

  return imageUrl ? (
    <img ref={imageRef} src={imageUrl} alt="" style={IMAGE_STYLE} />
  ) : (
    <video ref={videoRef} autoPlay muted playsInline aria-hidden style={VIDEO_STYLE} />
  );
}
