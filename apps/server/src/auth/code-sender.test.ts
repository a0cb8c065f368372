import { execFileSync } from 'node:child_process';
import { once } from 'node:events';
import { text } from 'node:stream/consumers';
import { SMTPServer } from 'smtp-server';
import { expect, onTestFinished, test } from 'vitest';
import { smtpCodeSender } from './code-sender';

const request =
  'req -x509 -newkey rsa:2048 -nodes -days 1 -subj /CN=localhost -addext subjectAltName=IP:127.0.0.1 -keyout -';
const PEM = execFileSync('openssl', request.split(' '), { encoding: 'utf8', stdio: 'pipe' });
const CERTIFICATE = PEM.slice(PEM.indexOf('-----BEGIN CERTIFICATE'));

async function relay(options = {}) {
  const received = [];
  const smtp = new SMTPServer({
    key: PEM,
    cert: CERTIFICATE,
    onAuth: ({ password }, _, done) =>
      password === 'p@ss' ? done(null, { user: 'obt' }) : done(new Error('Wrong password')),
    async onData(stream, { secure, envelope }, done) {
      received.push({ secure, to: envelope.rcptTo.map(({ address }) => address), message: await text(stream) });
      done();
    },
    ...options,
  });
  smtp.on('error', () => {});
  await once(smtp.listen(0, '127.0.0.1'), 'listening');
  onTestFinished(() => new Promise((resolve) => smtp.close(resolve)));
  const send = ({ scheme = 'smtp', password = 'p%40ss', tls = { ca: CERTIFICATE }, language } = {}) =>
    smtpCodeSender(`${scheme}://obt:${password}@127.0.0.1:${smtp.server.address().port}`, 'obt@example.org', tls).send(
      'test@example.org',
      '012345',
      language,
    );
  return { received, send };
}

test.each([
  ['smtp', false],
  ['smtps', true],
])('a code is mailed over %s, encrypted and authenticated', async (scheme, secure) => {
  const { received, send } = await relay({ secure });
  await send({ scheme });
  expect(received).toEqual([
    { secure: true, to: ['test@example.org'], message: expect.stringContaining('Your sign-in code is 012345.') },
  ]);
});

test.each([
  ['without TLS', { disabledCommands: ['STARTTLS'], allowInsecureAuth: true }, {}],
  ['to a relay with an unknown certificate', {}, { tls: {} }],
  ['with a wrong password', {}, { password: 'wrong' }],
])('nothing is sent %s', async (_, options, sending) => {
  const { received, send } = await relay(options);
  await expect(send(sending)).rejects.toThrow();
  expect(received).toEqual([]);
});

test("the mail is in the app's language", async () => {
  const { received, send } = await relay({});
  await send({ language: 'sw' });
  expect(received[0].message).toContain('Msimbo wako wa kuingia ni 012345.');
});
