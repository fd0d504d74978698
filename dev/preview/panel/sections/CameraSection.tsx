import { useState, type ReactElement } from 'react';
import { useStore } from 'zustand';
import { DEMO_PRODUCTS, UNKNOWN_BARCODE } from '../../../demoProducts';
import { SelectRow } from '../SelectRow';
import type { SectionProps } from './sectionProps';

const PRODUCT_OPTIONS = [
  ...DEMO_PRODUCTS.map(({ barcode, name }) => ({ value: barcode, label: name })),
  { value: UNKNOWN_BARCODE, label: 'An unknown product' },
];
const SOURCE_OPTIONS = [
  { value: 'empty', label: 'Nothing' },
  { value: 'webcam', label: 'This computer’s camera' },
  { value: 'failure', label: 'Won’t start' },
] as const;
const IMAGE_OPTION = { value: 'image', label: 'The image' } as const;

export function CameraSection({ services: { barcodeScanner } }: SectionProps): ReactElement {
  const { source } = useStore(barcodeScanner.state);
  const [barcode, setBarcode] = useState(DEMO_PRODUCTS[0]?.barcode ?? UNKNOWN_BARCODE);
  const [wasDelivered, setWasDelivered] = useState(true);

  function showImage(file: File | undefined): void {
    if (file)
      barcodeScanner.state.setState({ source: { type: 'image', url: URL.createObjectURL(file) } });
  }

  return (
    <>
      <SelectRow label="Product" value={barcode} options={PRODUCT_OPTIONS} onChange={setBarcode} />
      <button type="button" onClick={() => setWasDelivered(barcodeScanner.emitCode(barcode))}>
        Show {barcode} to the camera
      </button>
      {!wasDelivered && <p role="status">Open Scan in the app first.</p>}
      <SelectRow
        label="Camera sees"
        value={source.type}
        options={source.type === 'image' ? [...SOURCE_OPTIONS, IMAGE_OPTION] : SOURCE_OPTIONS}
        onChange={(type) => type !== 'image' && barcodeScanner.state.setState({ source: { type } })}
      />
      <label className="row">
        Image
        <input
          type="file"
          accept="image/*"
          onChange={(event) => showImage(event.target.files?.[0])}
        />
      </label>
    </>
  );
}
