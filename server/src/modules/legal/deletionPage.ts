import { deletionFormSchema, emailSchema, verifyCodeEndpoint } from '@cairnwell/core/accounts';
import formbody from '@fastify/formbody';
import type { FastifyInstance, FastifyReply } from 'fastify';
import * as z from 'zod';
import type { AppDependencies } from '../../dependencies';
import { HttpError } from '../../http/httpError';
import { createChallengeService } from '../accounts/challengeService';
import { deleteAccount } from '../accounts/deletion';
import { findUserByEmail } from '../accounts/userQueries';
import {
  CONFIRMATION_PATH,
  DELETED_NOTICE,
  renderCodeForm,
  renderEmailForm,
} from './deletionViews';
import type { Html } from './html';
import { DELETION_PAGE_PATH, PAGE_ROUTE_OPTIONS, sendPage } from './page';

const TITLE = 'Delete your account';

const formFieldsSchema = z.record(z.string(), z.string().trim()).catch({});
const confirmationSchema = verifyCodeEndpoint.body.extend(deletionFormSchema.shape);

/** Shows the form again with the reason for a refusal. Rethrows any other `error`. */
function sendRefusal(
  reply: FastifyReply,
  error: unknown,
  renderForm: (message?: string) => Html,
): FastifyReply {
  if (error instanceof z.ZodError)
    return sendPage(reply.code(400), TITLE, renderForm(error.issues[0]?.message));
  if (error instanceof HttpError)
    return sendPage(reply.code(error.statusCode), TITLE, renderForm(error.detail.message));
  throw error;
}

/** Deletion by emailed code, without the app. `scope` must be encapsulated: it accepts form bodies. */
export async function registerDeletionPage(
  scope: FastifyInstance,
  dependencies: AppDependencies,
): Promise<void> {
  const { config, database } = dependencies;
  const challengeService = createChallengeService(dependencies);
  const purpose = 'accountDeletion';
  await scope.register(formbody);

  scope.get(DELETION_PAGE_PATH, PAGE_ROUTE_OPTIONS, (_request, reply) =>
    sendPage(reply, TITLE, renderEmailForm(config.OPERATOR_EMAIL)),
  );

  scope.post(DELETION_PAGE_PATH, PAGE_ROUTE_OPTIONS, async (request, reply) => {
    const fields = formFieldsSchema.parse(request.body);
    try {
      const email = emailSchema.parse(fields.email ?? '');
      const { challengeId } = await challengeService.startChallenge(request, { purpose, email });
      return sendPage(reply, TITLE, renderCodeForm({ challengeId }));
    } catch (error) {
      return sendRefusal(reply, error, (message) =>
        renderEmailForm(config.OPERATOR_EMAIL, fields.email, message),
      );
    }
  });

  scope.post(CONFIRMATION_PATH, PAGE_ROUTE_OPTIONS, async (request, reply) => {
    const fields = formFieldsSchema.parse(request.body);
    try {
      const { email } = await challengeService.redeemCode(request, {
        ...confirmationSchema.parse(fields),
        purpose,
      });
      const user = await findUserByEmail(database, email);
      if (user) await deleteAccount(dependencies, user.id);
      return sendPage(reply, 'Your account has been deleted', DELETED_NOTICE);
    } catch (error) {
      return sendRefusal(reply, error, (message) => renderCodeForm(fields, message));
    }
  });
}
