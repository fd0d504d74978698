import {
  APP_IDENTIFIER,
  APP_SCHEME,
  AUTH_FALLBACK_URL,
  AUTH_RETURN_PATH,
} from '@cairnwell/core/appLinks';
import type { FastifyInstance } from 'fastify';
import { html } from '../legal/html';
import { PAGE_ROUTE_OPTIONS, sendPage } from '../legal/page';

const SCRIPT_PATH = '/auth/open-app.js';
const INTENT_PREFIX = AUTH_FALLBACK_URL.replace(APP_SCHEME, 'intent');
/** Any app can register a scheme, so `package` restricts delivery to this one. */
const INTENT_SUFFIX = `#Intent;scheme=${APP_SCHEME};package=${APP_IDENTIFIER};end`;

/** Only the browser has the fragment. Encoding it again escapes `#` and `;`, which delimit an intent. */
const SCRIPT = `document.querySelector('button').addEventListener('click', () => {
  const query = new URLSearchParams(location.hash.slice(1));
  location.assign('${INTENT_PREFIX}?' + query + '${INTENT_SUFFIX}');
});
`;

const PAGE_CONTENT = html`<p>Open the app to finish signing in.</p>
  <button type="button">Open Cairnwell</button>
  <p><small>If nothing happens, close this page and sign in again from the app.</small></p>
  <script src="${SCRIPT_PATH}"></script>`;

/** Shown when an Android browser does not hand the verified link to the app without a tap. */
export function registerReturnPageRoutes(app: FastifyInstance): void {
  app.get(AUTH_RETURN_PATH, PAGE_ROUTE_OPTIONS, (_request, reply) =>
    sendPage(reply, 'Return to Cairnwell', PAGE_CONTENT),
  );
  app.get(SCRIPT_PATH, PAGE_ROUTE_OPTIONS, (_request, reply) =>
    reply.type('text/javascript; charset=utf-8').send(SCRIPT),
  );
}
