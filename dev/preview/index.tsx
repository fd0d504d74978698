import '@expo/metro-runtime';
import { AUTH_RETURN_PATH } from '@cairnwell/core/appLinks';
import { registerRootComponent } from 'expo';
import { router } from 'expo-router';
import { maybeCompleteAuthSession } from 'expo-web-browser';
import { createAppRoot } from '@/createAppRoot';
import { drawPhoneCutouts, PHONE_INSETS, readBrowserInsets } from '../phoneShape';
import { createPreviewServices } from './createPreviewServices';
import { FramedPreview } from './panel/FramedPreview';
import { PanelToggle } from './panel/PanelToggle';

const MIN_FRAMED_WINDOW_WIDTH = 800;

// A wide window loads this same page in a phone-sized iframe, where the last branch runs.
const isTopWindow = window.self === window.top;
if (window.location.pathname === AUTH_RETURN_PATH) {
  // This window is the sign-in popup; its opener receives the address and closes it.
  maybeCompleteAuthSession();
} else if (isTopWindow && window.innerWidth >= MIN_FRAMED_WINDOW_WIDTH) {
  registerRootComponent(FramedPreview);
} else {
  const services = createPreviewServices();
  services.safeAreaInsets = isTopWindow ? readBrowserInsets() : PHONE_INSETS;
  if (!isTopWindow) drawPhoneCutouts();
  window.cairnwellPreview = services;
  window.cairnwellRouter = router;
  const AppRoot = createAppRoot(services);
  registerRootComponent(() => (
    <>
      <AppRoot />
      {isTopWindow && <PanelToggle services={services} />}
    </>
  ));
}
