import type { DoseEntry } from '@cairnwell/core/entities';
import { formatStrength, isMarketedStrength, isSameMedicine } from '@cairnwell/core/medication';
import { requestConfirmation } from '@/design';
import { medicationText } from '@/i18n/medication';

type MedicineStrength = Pick<DoseEntry, 'drugName' | 'doseMg'>;

/** Asks about a strength that is not marketed, unless it equals the already stored `previous` one. */
export async function confirmStrength(
  { drugName, doseMg }: MedicineStrength,
  previous: MedicineStrength | undefined,
): Promise<boolean> {
  const isUnchanged = previous?.doseMg === doseMg && isSameMedicine(previous.drugName, drugName);
  if (isUnchanged || isMarketedStrength(drugName, doseMg)) return true;
  const text = medicationText.unlistedStrength;
  const strength = formatStrength(doseMg);
  return requestConfirmation({
    title: text.title,
    message: text.formatMessage(strength, drugName),
    confirmLabel: text.formatConfirmLabel(strength),
    cancelLabel: text.cancelLabel,
  });
}
