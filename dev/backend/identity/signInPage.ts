import type { IncomingMessage, ServerResponse } from 'node:http';
import { text } from 'node:stream/consumers';
import type { Provider } from 'oidc-provider';

function renderSignInPage(providerName: string): string {
  return `<!doctype html>
    <html lang="en-GB">
    <meta name="viewport" content="width=device-width, initial-scale=1">
    <title>${providerName} stand-in</title>
    <style>
      body { max-width: 22rem; margin: 3rem auto; padding: 1rem; font: 1rem/1.5 system-ui }
      input, button { box-sizing: border-box; width: 100%; margin-block: 0.3rem; padding: 0.7rem; font: inherit }
    </style>
    <h1>${providerName} stand-in</h1>
    <p>This local page signs in any email address.</p>
    <form method="post">
      <label>Email <input name="email" type="email" value="${providerName.toLowerCase()}@cairnwell.test" required></label>
      <button>Continue</button>
      <button name="cancel" formnovalidate>Cancel</button>
    </form>`;
}

/** Serves the page that replaces oidc-provider's login and consent prompts. */
export async function handleInteraction(
  provider: Provider,
  providerName: string,
  request: IncomingMessage,
  response: ServerResponse,
): Promise<void> {
  const { params } = await provider.interactionDetails(request, response);
  if (request.method !== 'POST') {
    response
      .writeHead(200, { 'content-type': 'text/html; charset=utf-8' })
      .end(renderSignInPage(providerName));
    return;
  }
  const form = new URLSearchParams(await text(request));
  const accountId = form.get('email');
  if (form.has('cancel') || !accountId)
    return provider.interactionFinished(request, response, { error: 'access_denied' });

  const grant = new provider.Grant({ accountId, clientId: String(params.client_id) });
  grant.addOIDCScope('openid email');
  await provider.interactionFinished(request, response, {
    login: { accountId },
    select_account: {},
    consent: { grantId: await grant.save() },
  });
}
