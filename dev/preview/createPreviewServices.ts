import { createAsyncStorage } from '@react-native-async-storage/async-storage';
import { authBrowser } from '@/adapters/authBrowser';
import { BrowserDateTimePicker } from '../fakes/BrowserDateTimePicker';
import { browserFilePicker } from '../fakes/browserFilePicker';
import { BrowserRouteDrawing } from '../fakes/BrowserRouteDrawing';
import { createFakeServices, type FakeServices } from '../fakes/createFakeServices';
import { API_URL } from './addresses';
import { BrowserCameraFeed } from './BrowserCameraFeed';
import { downloadFile } from './downloadFile';
import { openPrintDialog } from './openPrintDialog';
import { grantDemoHealthAccess } from './grantDemoHealthAccess';
import { resumeOnHealthChange } from './resumeOnHealthChange';
import { setAppVisibility } from './setAppVisibility';

export function createPreviewServices(): FakeServices {
  const services: FakeServices = createFakeServices({
    storage: window.localStorage,
    openDatabase: createAsyncStorage,
    apiUrl: API_URL,
    async fetch(url, init) {
      const response = await window.fetch(url, init);
      await grantDemoHealthAccess(services, response);
      return response;
    },
    DateTimePicker: BrowserDateTimePicker,
    RouteDrawing: BrowserRouteDrawing,
    CameraFeed: BrowserCameraFeed,
    filePicker: browserFilePicker,
    authBrowser,
    setAppVisibility,
    onShareFile: downloadFile,
    onSharePdf: openPrintDialog,
    onError: (error) => console.error(error),
    onOpenUrl: (url) => window.open(url, '_blank', 'noopener'),
  });

  function updateConnectivity(): void {
    services.network.state.setState({ isHostOnline: navigator.onLine });
  }
  updateConnectivity();
  window.addEventListener('online', updateConnectivity);
  window.addEventListener('offline', updateConnectivity);
  resumeOnHealthChange(services);
  return services;
}
