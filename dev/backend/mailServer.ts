import { MailDev } from 'maildev';
import { LOOPBACK_ADDRESS, type DevPorts } from './environment';

interface MailServer {
  smtpUrl: string;
  inboxUrl: string;
  stop(): Promise<void>;
}

/** Starts an SMTP server that delivers to a local inbox page. Port 0 selects a free port. */
export async function startMailServer(
  ports: Pick<DevPorts, 'smtp' | 'inbox'>,
): Promise<MailServer> {
  const mailDev = new MailDev({
    ip: LOOPBACK_ADDRESS,
    smtp: ports.smtp,
    webIp: LOOPBACK_ADDRESS,
    web: ports.inbox,
    // Its certificate is self-signed, which the real SMTP adapter refuses.
    hideExtensions: ['STARTTLS'],
    silent: true,
  });
  const { smtp, api } = await mailDev.start();
  return {
    smtpUrl: `smtp://${LOOPBACK_ADDRESS}:${smtp.getAddress().port}`,
    inboxUrl: `http://${LOOPBACK_ADDRESS}:${api?.getAddress()?.port ?? ports.inbox}`,
    stop: () => mailDev.stop(),
  };
}
