import { CODE_LIFETIME_SECONDS, DELETION_KEYWORD } from '@cairnwell/core/accounts';
import { html, type Html } from './html';
import { DELETION_PAGE_PATH } from './page';

export const CONFIRMATION_PATH = `${DELETION_PAGE_PATH}/confirm`;

export const DELETED_NOTICE = html`<p>
  Every device has been signed out. Your data is normally erased within minutes, and always within
  30 days. A phone that was signed in erases its copy the next time it opens Cairnwell online.
</p>`;

function renderError(message: string | undefined): Html {
  return message ? html`<p role="alert">${message}</p>` : html``;
}

export function renderEmailForm(operatorEmail: string, email = '', errorMessage?: string): Html {
  return html`<p>
      This permanently deletes your Cairnwell account and everything you have logged. Recipes and
      ideas that you shared stay, with no link to you. To keep a copy of your data, export it in the
      app first.
    </p>
    <form method="post" action="${DELETION_PAGE_PATH}">
      <label
        >Email<input name="email" type="email" autocomplete="email" value="${email}" required
      /></label>
      ${renderError(errorMessage)}
      <button>Email me a code</button>
    </form>
    <p>
      <small>
        If you hid your email when you signed in with Apple, enter the relay address in your Apple
        Account settings. If you can’t receive a code, write to ${operatorEmail}.
      </small>
    </p>`;
}

export function renderCodeForm(
  { challengeId = '', code = '', confirmation = '' }: Partial<Record<string, string>>,
  errorMessage?: string,
): Html {
  return html`<p>
      If that address has an account, we have sent it a code that works for
      ${String(CODE_LIFETIME_SECONDS / 60)} minutes. Deleting can’t be undone.
    </p>
    <form method="post" action="${CONFIRMATION_PATH}">
      <input name="challengeId" type="hidden" value="${challengeId}" />
      <label
        >Six-digit code<input
          name="code"
          inputmode="numeric"
          autocomplete="one-time-code"
          value="${code}"
          required
      /></label>
      <label
        >Type ${DELETION_KEYWORD} to confirm<input
          name="confirmation"
          autocapitalize="characters"
          autocomplete="off"
          value="${confirmation}"
          required
      /></label>
      ${renderError(errorMessage)}
      <button class="destructive">Delete my account</button>
    </form>
    <a href="${DELETION_PAGE_PATH}">Ask for a new code</a>`;
}
