import { DECLINED_CATEGORIES, type DeclinedCategory } from '@cairnwell/core/coach';

/** The model writes one of these to ask for a fixed reply that the classifier did not give. */
export const REFERRAL_MARKERS: Record<DeclinedCategory, string> = {
  urgent: 'REFER-URGENT',
  crisis: 'REFER-CRISIS',
  dosing: 'REFER-DOSING',
  medical: 'REFER-MEDICAL',
};

/** Returns the most serious category whose marker is anywhere in `replyText`, in any letter case. */
export function findReferralCategory(replyText: string): DeclinedCategory | undefined {
  const upperCaseText = replyText.toUpperCase();
  return DECLINED_CATEGORIES.find((category) => upperCaseText.includes(REFERRAL_MARKERS[category]));
}
