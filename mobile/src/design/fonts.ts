import { Manrope_400Regular } from '@expo-google-fonts/manrope/400Regular';
import { Manrope_600SemiBold } from '@expo-google-fonts/manrope/600SemiBold';
import { Manrope_700Bold } from '@expo-google-fonts/manrope/700Bold';
import { loadAsync } from 'expo-font';
import { fontFamilies } from './tokens';

export function loadFonts(): Promise<void> {
  return loadAsync({
    [fontFamilies.regular]: Manrope_400Regular,
    [fontFamilies.semibold]: Manrope_600SemiBold,
    [fontFamilies.bold]: Manrope_700Bold,
  });
}
