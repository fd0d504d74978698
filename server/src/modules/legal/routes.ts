import {
  buildOperatorSection,
  LEGAL_SLUGS,
  legalDocuments,
  operatorEndpoint,
  type PolicySection,
  type Operator,
} from '@cairnwell/core/legal';
import type { FastifyInstance } from 'fastify';
import type { AppDependencies } from '../../dependencies';
import { registerEndpoint } from '../../http/registerEndpoint';
import { registerDeletionPage } from './deletionPage';
import { html, type Html } from './html';
import { PAGE_ROUTE_OPTIONS, sendPage } from './page';

function renderSection({ heading, blocks }: PolicySection): Html {
  const content = blocks.map((block) =>
    typeof block === 'string'
      ? html`<p>${block}</p>`
      : html`<ul>
          ${block.map((item) => html`<li>${item}</li>`)}
        </ul>`,
  );
  return html`<h2>${heading}</h2>
    ${content}`;
}

export function registerLegalRoutes(app: FastifyInstance, dependencies: AppDependencies): void {
  const { OPERATOR_NAME, OPERATOR_ADDRESS, OPERATOR_EMAIL } = dependencies.config;
  const operator: Operator = {
    name: OPERATOR_NAME,
    address: OPERATOR_ADDRESS,
    email: OPERATOR_EMAIL,
    coachProviderName: dependencies.config.COACH_PROVIDER_NAME,
  };
  registerEndpoint(app, operatorEndpoint, async () => operator);

  for (const slug of LEGAL_SLUGS) {
    const { title, summary, updatedOn, sections } = legalDocuments[slug];
    const content = html`<small>Updated ${updatedOn}</small>
      <p>${summary}</p>
      ${[...sections, buildOperatorSection(operator)].map(renderSection)}`;
    app.get(`/legal/${slug}`, PAGE_ROUTE_OPTIONS, (_request, reply) =>
      sendPage(reply, title, content),
    );
  }
  void app.register((scope) => registerDeletionPage(scope, dependencies));
}
