const GROUPED_NUMBER_PATTERN = /^[1-9]\d{0,2}([, ]\d{3})+(\.\d*)?$/;
const DECIMAL_NUMBER_PATTERN = /^(\d+([.,]\d*)?|[.,]\d+)$/;

/**
 * Parses a non-negative number as people type it. A comma before exactly three digits separates
 * thousands ("1,000"); any other comma is a decimal mark ("93,5"). Returns null for other text.
 */
export function parseTypedNumber(text: string): number | null {
  const trimmedText = text.trim();
  if (GROUPED_NUMBER_PATTERN.test(trimmedText)) return Number(trimmedText.replace(/[, ]/g, ''));
  return DECIMAL_NUMBER_PATTERN.test(trimmedText) ? Number(trimmedText.replace(',', '.')) : null;
}

export function roundTo(value: number, fractionDigitCount: number): number {
  const factor = 10 ** fractionDigitCount;
  // Adding 0 turns a negative zero into zero.
  return Math.round(value * factor) / factor + 0;
}

export function clampNumber(value: number, min: number, max: number): number {
  return Math.min(Math.max(value, min), max);
}

/** Returns "1,250" or "7.5". It avoids `Intl.NumberFormat`, whose first use is slow at launch. */
export function formatNumber(value: number, maxFractionDigitCount = 0): string {
  const [integerPart = '', fractionPart] = String(roundTo(value, maxFractionDigitCount)).split('.');
  return integerPart.replace(/\B(?=(\d{3})+$)/g, ',') + (fractionPart ? `.${fractionPart}` : '');
}
