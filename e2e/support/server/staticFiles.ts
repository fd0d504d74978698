import type { RequestListener } from 'node:http';
import sirv from 'sirv';

const HASHED_PATH_PATTERN = /^\/(_expo\/static|assets)\//;

/** Serves an export. Any other path gets `index.html`, because routes resolve in the browser. */
export function createStaticHandler(exportDirectory: string): RequestListener {
  return sirv(exportDirectory, {
    single: true,
    etag: true,
    setHeaders(response, pathname) {
      const isHashed = HASHED_PATH_PATTERN.test(pathname);
      response.setHeader('Cache-Control', isHashed ? 'max-age=31536000, immutable' : 'no-cache');
    },
  });
}
