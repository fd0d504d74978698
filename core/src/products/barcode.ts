/** What a scanner read. Only a UPC-E needs its format, since an EAN-8 also has eight digits. */
export interface ScannedCode {
  text: string;
  isUpcE: boolean;
}

export const BARCODE_PATTERN = /^\d{8,14}$/;
const DIGITAL_LINK_PATTERN = /^https?:\/\/[^?#]+\/01\/(\d{8,14})(?:[/?#]|$)/i;
/** Seven digits name the item and five hold its price. Open Food Facts issues `200` codes itself. */
const VARIABLE_WEIGHT_PATTERN = /^(?!200)((?:02|20|28)\d{5})\d{6}$/;

/** Returns `digits` followed by their GS1 check digit. */
export function appendCheckDigit(digits: string): string {
  const weightedSum = [...digits]
    .reverse()
    .reduce((sum, digit, index) => sum + Number(digit) * (index % 2 === 0 ? 3 : 1), 0);
  return `${digits}${(10 - (weightedSum % 10)) % 10}`;
}

/**
 * Returns the form in which UPC-A, EAN-13 and GTIN-14 codes of one product are equal: without
 * leading zeros, then padded to 8 or 13 digits. Returns null for a wrong length or check digit.
 */
export function normalizeBarcode(text: string): string | null {
  const digits = text.replace(/[\s-]/g, '');
  const significantDigits = digits.replace(/^0+/, '');
  if (!BARCODE_PATTERN.test(digits) || significantDigits === '') return null;
  if (appendCheckDigit(digits.slice(0, -1)) !== digits) return null;
  return significantDigits.padStart(significantDigits.length <= 8 ? 8 : 13, '0');
}

/** Restores the zeros that UPC-E omits; its seventh digit says where they belong. */
function expandUpcE(code: string): string {
  const mode = Number(code[6]);
  if (mode <= 2) return `${code.slice(0, 3)}${mode}0000${code.slice(3, 6)}${code.slice(7)}`;
  if (mode <= 4) return `${code.slice(0, mode + 1)}00000${code.slice(mode + 1, 6)}${code.slice(7)}`;
  return `${code.slice(0, 6)}0000${code.slice(6)}`;
}

/** Returns the normalised barcode in a linear code or a GS1 Digital Link QR code, or null. */
export function readScannedBarcode({ text, isUpcE }: ScannedCode): string | null {
  if (isUpcE && text.length === 8) return normalizeBarcode(expandUpcE(text));
  return normalizeBarcode(DIGITAL_LINK_PATTERN.exec(text)?.[1] ?? text);
}

/** Returns the digits that every pack of a product shares: all of them, unless it is sold by weight. */
export function getItemCode(barcode: string): string {
  return VARIABLE_WEIGHT_PATTERN.exec(barcode)?.[1] ?? barcode;
}
