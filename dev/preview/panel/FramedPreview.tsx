import { useState, type ReactElement } from 'react';
import type { FakeServices } from '../../fakes/createFakeServices';
import { PreviewPanel } from './PreviewPanel';

const initialUrl = window.location.href;

/** An iframe gives the app its own viewport, so modals and window dimensions match a phone's. */
export function FramedPreview(): ReactElement {
  const [services, setServices] = useState<FakeServices>();

  function connectToApp(appWindow: Window | null): void {
    if (!appWindow) return;
    setServices(appWindow.cairnwellPreview);
    // Mirroring the route makes a reload return to the same screen.
    const mirrorUrl = (): void => window.history.replaceState(null, '', appWindow.location.href);
    mirrorUrl();
    if ('navigation' in appWindow)
      appWindow.navigation.addEventListener('currententrychange', mirrorUrl);
  }

  return (
    <main className="preview-page">
      <iframe
        title="Cairnwell"
        src={initialUrl}
        onLoad={(event) => connectToApp(event.currentTarget.contentWindow)}
      />
      <PreviewPanel services={services} />
    </main>
  );
}
