import { barcodeSchema } from '@cairnwell/core/products';
import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import * as z from 'zod';
import { ActionButton, BottomSheet, FormTextField } from '@/design';
import { scanText } from '@/i18n/scan';

interface BarcodeNumberSheetProps {
  /** Receives a normalised barcode. */
  onSubmit: (barcode: string) => unknown;
  onClose: () => void;
}

export function BarcodeNumberSheet({ onSubmit, onClose }: BarcodeNumberSheetProps): ReactElement {
  const { control, handleSubmit } = useForm({
    resolver: zodResolver(z.object({ barcode: barcodeSchema })),
    defaultValues: { barcode: '' },
  });
  const submitBarcode = handleSubmit(({ barcode }) => onSubmit(barcode));
  const text = scanText.number;
  return (
    <BottomSheet
      title={scanText.typeNumber}
      onClose={onClose}
      footer={<ActionButton label={text.submit} onPress={submitBarcode} />}
    >
      <FormTextField
        control={control}
        name="barcode"
        label={text.label}
        hint={text.hint}
        inputMode="numeric"
        enterKeyHint="search"
        autoFocus
        onSubmitEditing={() => void submitBarcode()}
      />
    </BottomSheet>
  );
}
