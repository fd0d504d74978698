import ScanBarcode from 'lucide-react-native/icons/scan-barcode';
import type { ReactElement } from 'react';
import { navigateBack } from '@/design';
import {
  CustomFoodSheet,
  logMealItems,
  MealTargetPicker,
  ProductSheet,
  useFoodUsage,
  useMealTarget,
  type ProductAction,
} from '@/features/food';
import { foodText } from '@/i18n/food';
import { scanText } from '@/i18n/scan';
import { BarcodeNumberSheet } from './BarcodeNumberSheet';
import type { ScanFlow } from './useScanFlow';

/** The sheet of the current step. The chosen meal and day carry over to the next product. */
export function ScanSheet({
  flow: { step, setStep, lookUpBarcode },
}: {
  flow: ScanFlow;
}): ReactElement | null {
  const [target, setTarget] = useMealTarget();
  const { latestEntries } = useFoodUsage();
  const resumeScanning = (): void => setStep({ type: 'scanning' });

  function closeScreen(): void {
    resumeScanning();
    navigateBack();
  }

  function createLogHandler(onLogged: () => void): ProductAction['onSubmit'] {
    return async (item, saveChanges) => {
      if (await logMealItems(saveChanges, [item], target)) onLogged();
    };
  }

  switch (step.type) {
    case 'typing':
      return <BarcodeNumberSheet onSubmit={lookUpBarcode} onClose={resumeScanning} />;
    case 'notFound':
      return (
        <CustomFoodSheet
          initialFields={{ barcode: step.barcode }}
          notice={scanText[step.reason]}
          onRetry={step.reason === 'unknownBarcode' ? undefined : () => lookUpBarcode(step.barcode)}
          onSaved={(food) => setStep({ type: 'found', food })}
          onClose={resumeScanning}
        />
      );
    case 'found':
      return (
        <ProductSheet
          packagedFood={step.food}
          latestEntries={latestEntries}
          trailing={<MealTargetPicker target={target} onChange={setTarget} />}
          actions={[
            {
              label: foodText.day.formatAddTo(target.meal),
              onSubmit: createLogHandler(closeScreen),
            },
            {
              label: scanText.addAndScan,
              icon: ScanBarcode,
              onSubmit: createLogHandler(resumeScanning),
            },
          ]}
          onClose={resumeScanning}
        />
      );
    default:
      return null;
  }
}
