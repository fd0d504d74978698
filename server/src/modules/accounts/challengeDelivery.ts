import type { FastifyRequest } from 'fastify';
import type { AppDependencies } from '../../dependencies';
import { getClientNetwork } from '../../http/clientNetwork';
import { HttpError } from '../../http/httpError';
import { computeKeyedHash } from '../../keyedHash';
import { RecipientRejectedError, type MailContent } from '../../mail/mailer';
import { releaseDelivery, reserveDelivery, type Delivery } from './deliveryQuota';
import { createAuthRateLimiters } from './rateLimiters';

type MailSender = (request: FastifyRequest, email: string, mail: MailContent) => Promise<void>;

function createDeliveryError(error: unknown): HttpError {
  const message =
    error instanceof RecipientRejectedError
      ? 'That address doesn’t accept email. Check it and try again.'
      : 'We can’t send email at the moment. The problem is on our side, so try again in a few minutes.';
  return new HttpError(503, 'mail_unavailable', message);
}

/** Settles as `task` does, or resolves after `timeoutMs` and leaves `task` running. */
function waitAtMost(task: Promise<void>, timeoutMs: number): Promise<void> {
  return new Promise((resolve, reject) => {
    const timer = setTimeout(resolve, timeoutMs);
    void task.then(resolve, reject).finally(() => clearTimeout(timer));
  });
}

/**
 * Returns the function that sends a challenge's mail within the quotas, which count neither
 * refusals nor failures. A mail that is still in transit at `MAIL_WAIT_MS` counts as sent, so that
 * the app receives its challenge before it times out and the late code works.
 */
export function createChallengeMailSender(dependencies: AppDependencies): MailSender {
  const { config, database, mailer, getNow } = dependencies;
  const { mailByAddress } = createAuthRateLimiters(dependencies);

  const sendWithinQuota: MailSender = async (request, email, mail) => {
    const network = getClientNetwork(request);
    const delivery: Delivery = {
      emailHash: computeKeyedHash(config.AUTH_SECRET, 'email', email),
      requesterHash: computeKeyedHash(config.AUTH_SECRET, 'requester', email, network),
      sentAt: getNow(),
    };
    await reserveDelivery(database, delivery);
    const transmission = mailer.sendMail(email, mail);
    transmission.catch((err: unknown) => request.log.error({ err }, 'mail delivery failed'));
    try {
      await waitAtMost(transmission, config.MAIL_WAIT_MS);
    } catch (error) {
      await releaseDelivery(database, delivery);
      throw createDeliveryError(error);
    }
  };

  return async (request, email, mail) => {
    const network = getClientNetwork(request);
    try {
      await mailByAddress.consumeAttempt(network);
      await sendWithinQuota(request, email, mail);
    } catch (error) {
      if (error instanceof HttpError) await mailByAddress.refundAttempt(network);
      throw error;
    }
  };
}
