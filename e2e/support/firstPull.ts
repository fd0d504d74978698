import type { Page } from '@playwright/test';
import { API_URL } from './environment';

const CHANGES_URL = `${API_URL}/changes*`;

/** Serves a first page of `pageSize` changes, and answers later pages as a failing proxy does. */
export async function failSecondPage(page: Page, pageSize: number): Promise<void> {
  await page.route(CHANGES_URL, (route) => {
    const url = new URL(route.request().url());
    if (url.searchParams.has('cursor')) {
      const headers = { 'access-control-allow-origin': '*' };
      return route.fulfill({ status: 502, headers, contentType: 'text/html', body: 'Bad Gateway' });
    }
    url.searchParams.set('limit', String(pageSize));
    return route.continue({ url: url.href });
  });
}

export function restoreChangeFeed(page: Page): Promise<void> {
  return page.unroute(CHANGES_URL);
}
