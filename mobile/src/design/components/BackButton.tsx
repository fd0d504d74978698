import { useIsFocused } from 'expo-router';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import { useEffect, useEffectEvent, type ReactElement } from 'react';
import { BackHandler, Platform } from 'react-native';
import { commonText } from '@/i18n/common';
import { navigateBack } from '../navigateBack';
import { IconButton } from './IconButton';

interface BackButtonProps {
  onPress: () => unknown;
}

function HardwareBackListener({ onPress }: BackButtonProps): null {
  const isFocused = useIsFocused();
  const handlePress = useEffectEvent(onPress);
  useEffect(() => {
    if (!isFocused) return;
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
      handlePress();
      return true;
    });
    return () => subscription.remove();
  }, [isFocused]);
  return null;
}

/** Android's back button does the same, also between steps that are not routes. */
export function BackButton({ onPress }: BackButtonProps): ReactElement {
  const needsListener = Platform.OS === 'android' && onPress !== navigateBack;
  return (
    <>
      <IconButton label={commonText.back} icon={ChevronLeft} color="text" onPress={onPress} />
      {needsListener && <HardwareBackListener onPress={onPress} />}
    </>
  );
}
