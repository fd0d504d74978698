import { once } from 'node:events';
import { createServer } from 'node:net';
import { expect, it, onTestFinished, vi } from 'vitest';
import { createEmail, createTestServer, PASSWORD } from '../../../__tests__/harness';
import { createSmtpMailer } from '../../../mail/smtpMailer';

const server = await createTestServer();
const shortWaitServer = await createTestServer({ settings: { MAIL_WAIT_MS: '1' } });
const OUTAGE_MESSAGE =
  'We can’t send email at the moment. The problem is on our side, so try again in a few minutes.';

const registerEmail = ({ sendRequest }) =>
  sendRequest('POST', '/auth/register', { email: createEmail(), password: PASSWORD });

/** Starts a loopback SMTP server that answers `command` with `reply`, and accepts the others. */
async function createRefusingMailer(command, reply) {
  const smtpServer = createServer((socket) => {
    socket.write('220 ready\r\n');
    socket.on('data', (line) =>
      String(line).startsWith(command) ? socket.write(`${reply}\r\n`) : socket.write('250 OK\r\n'),
    );
  }).listen(0, '127.0.0.1');
  await once(smtpServer, 'listening');
  onTestFinished(() => void smtpServer.close());
  return createSmtpMailer(`smtp://127.0.0.1:${smtpServer.address().port}`, 'hello@example.test');
}

it.each([
  ['RCPT', '550 5.1.1 No such user', 'That address doesn’t accept email. Check it and try again.'],
  ['RCPT', '550 5.7.1 Relaying denied', OUTAGE_MESSAGE],
  ['RCPT', '451 4.3.0 Try later', OUTAGE_MESSAGE],
  ['MAIL', '550 Sender refused', OUTAGE_MESSAGE],
])('explains %s answered with %s', async (command, reply, message) => {
  const mailer = await createRefusingMailer(command, reply);
  vi.spyOn(server.mailer, 'sendMail').mockImplementationOnce(mailer.sendMail);
  expect((await registerEmail(server)).body.error).toEqual({ code: 'mail_unavailable', message });
});

it('answers while a slow mail is in transit, and accepts its code', async () => {
  const sendMail = vi.spyOn(shortWaitServer.mailer, 'sendMail');
  sendMail.mockReturnValueOnce(new Promise(() => undefined));
  const { challengeId } = (await registerEmail(shortWaitServer)).body;
  const [code] = sendMail.mock.lastCall[1].text.match(/\d{6}/);
  const body = { challengeId, code };
  expect((await shortWaitServer.sendRequest('POST', '/auth/verify-code', body)).status).toBe(200);
});
