import { once } from 'node:events';
import type { AddressInfo } from 'node:net';
import { text } from 'node:stream/consumers';
import { SMTPServer } from 'smtp-server';
import { createSmtpMailer } from './mailer';

const MESSAGE = { to: 'anna@example.com', subject: 'Reset', text: 'Code 12345678' };

let lastMail: { sender: unknown; recipients: string[]; content: string };
let address: string;

const smtpServer = new SMTPServer({
  disabledCommands: ['STARTTLS'],
  disableReverseLookup: true,
  authOptional: true,
  onAuth: ({ username }, _session, callback) => callback(null, { user: username }),
  async onData(stream, { envelope: { mailFrom, rcptTo } }, callback) {
    lastMail = {
      sender: mailFrom && mailFrom.address,
      recipients: rcptTo.map((recipient) => recipient.address),
      content: await text(stream),
    };
    callback();
  },
});

beforeAll(async () => {
  const server = smtpServer.listen(0, '127.0.0.1');
  await once(server, 'listening');
  address = `127.0.0.1:${(server.address() as AddressInfo).port}`;
});

afterAll((done) => smtpServer.close(done));

it('delivers a message over SMTP', async () => {
  await createSmtpMailer(`smtp://${address}`, 'app@example.com').sendMail(MESSAGE);
  expect(lastMail).toEqual({
    sender: 'app@example.com',
    recipients: [MESSAGE.to],
    content: expect.stringContaining(MESSAGE.text),
  });
});

it("sends from the SMTP account's address by default", async () => {
  await createSmtpMailer(`smtp://office%40example.com:password@${address}`).sendMail(MESSAGE);
  expect(lastMail.sender).toBe('office@example.com');
});
