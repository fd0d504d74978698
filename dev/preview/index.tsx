import '@expo/metro-runtime';
import { registerRootComponent } from 'expo';
import { createAppRoot } from '@/createAppRoot';
import { createPreviewServices } from './createPreviewServices';
import { FramedPreview } from './panel/FramedPreview';
import { PanelToggle } from './panel/PanelToggle';

const MIN_FRAMED_WINDOW_WIDTH = 800;

// A wide window loads this same page in a phone-sized iframe, where the other branch runs.
const isTopWindow = window.self === window.top;
if (isTopWindow && window.innerWidth >= MIN_FRAMED_WINDOW_WIDTH) {
  registerRootComponent(FramedPreview);
} else {
  const services = createPreviewServices();
  window.cairnwellPreview = services;
  const AppRoot = createAppRoot(services);
  registerRootComponent(() => (
    <>
      <AppRoot />
      {isTopWindow && <PanelToggle services={services} />}
    </>
  ));
}
