import type { VolumeUnit } from '@cairnwell/core/entities';
import { convertMlToVolume, VOLUME_UNIT_SYMBOLS } from '@cairnwell/core/units';
import type { TextInputProps } from 'react-native';

export function getVolumeInputProps(
  volumeUnit: VolumeUnit,
): Pick<TextInputProps, 'inputMode' | 'selectTextOnFocus'> & { unit: string } {
  return {
    unit: VOLUME_UNIT_SYMBOLS[volumeUnit],
    inputMode: volumeUnit === 'ml' ? 'numeric' : 'decimal',
    selectTextOnFocus: true,
  };
}

/** Has no thousands separator: deleting a digit of "1,000" would leave the decimal "1,00". */
export function formatVolumeInput(ml: number, volumeUnit: VolumeUnit): string {
  return String(convertMlToVolume(ml, volumeUnit));
}
