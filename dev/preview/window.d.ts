import type { FakeServices } from '../fakes/createFakeServices';

declare global {
  interface Window {
    /** The running app's fakes, for the panel and for Playwright. */
    cairnwellPreview: FakeServices;
    /** Lets Playwright change screens without a page load. */
    cairnwellRouter: { navigate(path: string): void; dismissTo(path: string): void };
  }
}
