import { LEGAL_SLUGS, legalDocuments } from '@cairnwell/core/legal';
import type { FastifyReply } from 'fastify';
import { html, type Html } from './html';

export const DELETION_PAGE_PATH = '/delete-account';
/** Omits a route from the OpenAPI description. */
export const PAGE_ROUTE_OPTIONS = { schema: { hide: true } };

const STYLE_ELEMENT = html`<style>
  :root {
    color-scheme: light dark;
    --background: #f3f7f6;
    --surface: #fff;
    --text: #10211f;
    --secondary: #526663;
    --accent: #0f766e;
    --on-accent: #fff;
    --error: #b91c1c;
  }
  @media (prefers-color-scheme: dark) {
    :root {
      --background: #0a1514;
      --surface: #132322;
      --text: #eef6f4;
      --secondary: #9db5b1;
      --accent: #5eead4;
      --on-accent: #06201d;
      --error: #fca5a5;
    }
  }
  * {
    box-sizing: border-box;
  }
  body {
    max-width: 44rem;
    margin: auto;
    padding: 1rem;
    background: var(--background);
    color: var(--text);
    font:
      1.0625rem/1.55 Manrope,
      system-ui,
      sans-serif;
    overflow-wrap: anywhere;
  }
  header {
    padding: 0.5rem 0.5rem 1.25rem;
    color: var(--accent);
    font-size: 1.375rem;
    font-weight: 700;
  }
  main {
    padding: clamp(1.25rem, 5vw, 2.5rem);
    border-radius: 1.5rem;
    background: var(--surface);
  }
  h1 {
    margin: 0;
    font-size: 1.75rem;
    line-height: 1.25;
  }
  h2 {
    margin: 2rem 0 0;
    font-size: 1.25rem;
  }
  li {
    margin-block: 0.5rem;
  }
  small {
    color: var(--secondary);
  }
  label {
    display: block;
    margin-block: 1rem;
    font-weight: 600;
  }
  input,
  button {
    width: 100%;
    min-height: 3.25rem;
    margin-top: 0.25rem;
    padding-inline: 1rem;
    font: inherit;
  }
  input {
    border: 1px solid var(--secondary);
    border-radius: 0.875rem;
    background: none;
    font-weight: 400;
  }
  button {
    border: 0;
    border-radius: 2rem;
    background: var(--accent);
    color: var(--on-accent);
    font-weight: 600;
    cursor: pointer;
  }
  button.destructive {
    background: var(--error);
  }
  [role='alert'] {
    color: var(--error);
    font-weight: 600;
  }
  a {
    display: inline-block;
    padding-block: 0.6rem;
    color: var(--accent);
  }
  nav {
    display: flex;
    flex-wrap: wrap;
    column-gap: 1.5rem;
    padding: 1rem 0.5rem;
  }
</style>`;

/** Sends a public page. Its layout has no script, and loads nothing else. */
export function sendPage(reply: FastifyReply, title: string, content: Html): FastifyReply {
  const page = html`<!doctype html>
    <html lang="en-GB">
      <head>
        <meta charset="utf-8" />
        <meta name="viewport" content="width=device-width, initial-scale=1" />
        <title>${title} · Cairnwell</title>
        ${STYLE_ELEMENT}
      </head>
      <body>
        <header>Cairnwell</header>
        <main>
          <h1>${title}</h1>
          ${content}
        </main>
        <nav aria-label="Legal and policies">
          ${LEGAL_SLUGS.map((slug) => html`<a href="/legal/${slug}">${legalDocuments[slug].title}</a>`)}
          <a href="${DELETION_PAGE_PATH}">Delete account</a>
        </nav>
      </body>
    </html>`;
  return reply
    .type('text/html; charset=utf-8')
    .header('cache-control', 'no-store')
    .send(page.markup);
}
