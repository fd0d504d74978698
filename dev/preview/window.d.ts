import type { FakeServices } from '../fakes/createFakeServices';

declare global {
  interface Window {
    /** The running app's fakes, for the panel and for Playwright. */
    cairnwellPreview: FakeServices;
  }
}
