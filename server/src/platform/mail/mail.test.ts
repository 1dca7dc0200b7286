import { once } from 'node:events';

import { requestCode } from '@vetpractice/contract/auth';
import { addMs, HOUR_MS } from '@vetpractice/contract/time';
import { simpleParser } from 'mailparser';
import { SMTPServer } from 'smtp-server';
import { expect, onTestFinished, test } from 'vitest';

import { freePort } from '../../../../scripts/postgres';
import { openWorld } from '../../../test/localWorld';
import { sendMail } from './mail';

const port = await freePort();
const world = await openWorld({
  settings: { smtpUrl: `smtp://practice:s3cret@127.0.0.1:${port}`, mailFrom: 'desk@vet.example' },
});

async function startMailServer() {
  const received = [];
  const server = new SMTPServer({
    disabledCommands: ['STARTTLS'],
    allowInsecureAuth: true,
    disableReverseLookup: true,
    onAuth: ({ password }, _session, done) =>
      done(password === 's3cret' ? null : new Error('Wrong password'), { user: 'practice' }),
    onRcptTo: ({ address }, _session, done) =>
      done(
        address.startsWith('nobody')
          ? Object.assign(new Error('5.1.1 Unknown user'), { responseCode: 550 })
          : null,
      ),
    onData: async (stream, { envelope }, done) => {
      received.push({
        ...(await simpleParser(stream)),
        rcptTo: envelope.rcptTo.map((each) => each.address),
      });
      done();
    },
  });
  await once(server.listen(port, '127.0.0.1'), 'listening');
  onTestFinished(() => new Promise((resolve) => server.close(resolve)));
  return received;
}

const waitingMail = () => world.sql(`select attempts from outbox where kind = 'mail'`);

test('an outage delays mail and loses none', async () => {
  await world.anonymous.call(requestCode, { body: { email: 'anna@example.com' } });
  await world.runJobs();
  expect(await waitingMail()).toEqual([{ attempts: 1 }]);

  const received = await startMailServer();
  await world.setNow(addMs(await world.now(), HOUR_MS));
  await world.runJobs();
  expect(received).toMatchObject([
    { rcptTo: ['anna@example.com'], subject: expect.stringMatching(/^\d{6} /) },
  ]);
  expect(await waitingMail()).toEqual([]);
});

test('mail keeps going out in a rush of requests', async () => {
  const received = await startMailServer();
  for (let count = 0; count < 9; count++) {
    await sendMail(world.context, { to: 'anna@example.com', subject: 'News', text: 'News' });
  }
  while ((await waitingMail()).length > 0) {
    await Promise.all(Array.from({ length: 30 }, () => world.anonymous.send('GET', '/me')));
  }
  expect(received).toHaveLength(9);
});

test('typed text stays text in the headers', async () => {
  const received = await startMailServer();
  const typed = 'Zoë <Łatka> & Co\r\nBcc: eve@example.com';
  await sendMail(world.context, {
    to: 'anna@example.com',
    subject: typed,
    senderName: typed,
    text: typed,
  });
  await world.runJobs();
  const [mail] = received;
  expect(mail.rcptTo).toEqual(['anna@example.com']);
  expect(mail.from.value).toMatchObject([{ address: 'desk@vet.example' }]);
  expect(mail.bcc).toBeUndefined();
  expect(mail.subject).toContain('Zoë <Łatka> & Co');
});

test('mail to a mailbox that does not exist is not tried for ever', async () => {
  const received = await startMailServer();
  await sendMail(world.context, { to: 'nobody@example.com', subject: 'Hello', text: 'Hello' });
  await world.runJobs();
  expect([received, await waitingMail()]).toEqual([[], []]);
});
