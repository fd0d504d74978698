import { createTransport } from 'nodemailer';
import * as z from 'zod';
import { RecipientRejectedError, type Mailer } from './mailer';

/** Per step. Below the default `MAIL_WAIT_MS`, so that a silent server is reported as an outage. */
const SMTP_TIMEOUT_MS = 8000;
const LOOPBACK_HOSTNAMES = ['localhost', '127.0.0.1'];

/** Enhanced status 5.7.x is a policy refusal, such as denied relaying, and not about the address. */
const recipientRejectionSchema = z.object({
  command: z.literal('RCPT TO'),
  response: z.string().regex(/^(501|55[013])(?![ -]5\.7\.)/),
});

/** `smtps://` uses implicit TLS; `smtp://` requires STARTTLS unless the host is loopback. */
export function createSmtpMailer(smtpUrl: string, senderAddress: string): Mailer {
  const { protocol, hostname, port, username, password } = new URL(smtpUrl);
  const transport = createTransport({
    host: hostname,
    port: port ? Number(port) : undefined,
    secure: protocol === 'smtps:',
    requireTLS: !LOOPBACK_HOSTNAMES.includes(hostname),
    auth: username
      ? { user: decodeURIComponent(username), pass: decodeURIComponent(password) }
      : undefined,
    dnsTimeout: SMTP_TIMEOUT_MS,
    connectionTimeout: SMTP_TIMEOUT_MS,
    greetingTimeout: SMTP_TIMEOUT_MS,
    socketTimeout: SMTP_TIMEOUT_MS,
  });
  return {
    async sendMail(recipient, content) {
      const from = { name: 'Cairnwell', address: senderAddress };
      try {
        await transport.sendMail({ ...content, from, to: recipient });
      } catch (cause) {
        if (!recipientRejectionSchema.safeParse(cause).success) throw cause;
        throw new RecipientRejectedError('SMTP server refused command=RCPT TO', { cause });
      }
    },
  };
}
