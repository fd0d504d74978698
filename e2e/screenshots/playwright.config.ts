import { defineConfig } from '@playwright/test';
import e2eConfig from '../../playwright.config';

export default defineConfig({
  ...e2eConfig,
  testDir: '.',
  workers: 2,
  projects: [
    { name: 'screens', testMatch: 'captureScreens.ts' },
    { name: 'strip', testMatch: 'composeStrip.ts', dependencies: ['screens'] },
  ],
  webServer: [e2eConfig.webServer ?? []].flat().map((server) => ({ ...server, cwd: '../..' })),
});
