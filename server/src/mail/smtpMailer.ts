import { createTransport } from 'nodemailer';
import type { Mailer } from './mailer';

/** Below the app's 15 s request timeout, so that the user sees the reason for a failure. */
const SMTP_TIMEOUT_MS = 8000;
const LOOPBACK_HOSTNAMES = ['localhost', '127.0.0.1'];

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
      await transport.sendMail({ ...content, from, to: recipient });
    },
  };
}
