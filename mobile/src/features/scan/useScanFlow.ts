import {
  findFoodByBarcode,
  getProductEndpoint,
  readScannedBarcode,
  type PackagedFood,
  type ScannedCode,
} from '@cairnwell/core/products';
import { useRef, useState } from 'react';
import { hasErrorCode, isOfflineError, isRequestError, useApi, useRecords } from '@/data';
import { dismissToast } from '@/design';
import { useServices } from '@/services';

/** A barcode scans again only after it has been out of view for this long. */
const RESCAN_DELAY_MS = 1500;

type LookupFailure = 'unknownBarcode' | 'offline' | 'lookupFailed';

type ScanStep =
  | { type: 'scanning' | 'unreadableCode' | 'typing' }
  | { type: 'lookingUp'; barcode: string }
  | { type: 'notFound'; barcode: string; reason: LookupFailure }
  | { type: 'found'; food: PackagedFood };

export interface ScanFlow {
  step: ScanStep;
  setStep: (step: ScanStep) => void;
  handleCode: (code: ScannedCode) => void;
  /** Uses the account's own food for `barcode` if there is one, and otherwise asks the server. */
  lookUpBarcode: (barcode: string) => Promise<void>;
}

function classifyFailure(error: unknown): LookupFailure {
  if (hasErrorCode(error, 'not_found')) return 'unknownBarcode';
  return isOfflineError(error) ? 'offline' : 'lookupFailed';
}

export function useScanFlow(): ScanFlow {
  const { crashReporter, system } = useServices();
  const api = useApi();
  const { records: customFoods, isLoading } = useRecords('customFood');
  const [step, setStep] = useState<ScanStep>({ type: 'scanning' });
  const lastScan = useRef({ barcode: '', seenAt: -Infinity });

  async function lookUpBarcode(barcode: string): Promise<void> {
    // The previous product's toast would cover the name of this one.
    dismissToast();
    const customFood = findFoodByBarcode(customFoods, barcode);
    if (customFood) return setStep({ type: 'found', food: customFood });
    const pendingStep: ScanStep = { type: 'lookingUp', barcode };
    setStep(pendingStep);
    const nextStep = await api.sendRequest(getProductEndpoint, { params: { barcode } }).then(
      (food): ScanStep => ({ type: 'found', food }),
      (error: unknown): ScanStep => {
        if (!isRequestError(error)) crashReporter.reportError(error);
        return { type: 'notFound', barcode, reason: classifyFailure(error) };
      },
    );
    // A late response must not replace a form that the user has opened meanwhile.
    setStep((currentStep) => (currentStep === pendingStep ? nextStep : currentStep));
  }

  function handleCode(code: ScannedCode): void {
    const barcode = readScannedBarcode(code);
    if (!barcode) {
      // One frame can hold a barcode and a promotional QR code, so `step` may be stale.
      setStep((currentStep) =>
        currentStep.type === 'scanning' ? { type: 'unreadableCode' } : currentStep,
      );
      return;
    }
    const previousScan = lastScan.current;
    const seenAt = performance.now();
    const isRepeat = barcode === previousScan.barcode;
    const isReady = !isLoading && (step.type === 'scanning' || step.type === 'unreadableCode');
    if (isRepeat || isReady) lastScan.current = { barcode, seenAt };
    if (!isReady || (isRepeat && seenAt - previousScan.seenAt < RESCAN_DELAY_MS)) return;
    system.playHaptic('selection');
    void lookUpBarcode(barcode);
  }

  return { step, setStep, handleCode, lookUpBarcode };
}
