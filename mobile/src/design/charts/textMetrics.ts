/** Half of Manrope's cap height. `alignmentBaseline` differs between platforms. */
export const BASELINE_OFFSET_EM = 0.36;

const NARROW_CHARACTERS = ' .,1fijlrt';
const WIDE_CHARACTERS = '%mMW';

/** Returns an upper estimate of the width of `text` in Manrope; SVG text cannot be measured before it is drawn. */
export function estimateTextWidth(text: string, fontSize: number): number {
  let widthEm = 0;
  for (const character of text) {
    if (NARROW_CHARACTERS.includes(character)) widthEm += 0.4;
    else widthEm += WIDE_CHARACTERS.includes(character) ? 0.95 : 0.64;
  }
  return widthEm * fontSize;
}
