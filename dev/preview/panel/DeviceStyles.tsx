import { useEffect, type ReactElement } from 'react';
import { loadFonts } from '@/design';
import { DEVICE_STYLESHEET } from './deviceStylesheet';

/** The wide preview's panel is outside the app's frame, so it loads the app's fonts itself. */
export function DeviceStyles(): ReactElement {
  useEffect(() => {
    loadFonts().catch(console.error);
  }, []);
  return <style>{DEVICE_STYLESHEET}</style>;
}
