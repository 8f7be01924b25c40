import { once } from 'node:events';
import { simpleParser } from 'mailparser';
import { SMTPServer } from 'smtp-server';
import { afterAll, expect, test } from 'vitest';
import { unwrap } from '../../test-support/server.ts';
import { serverForFile } from './support.ts';

const inbox = [];
let mailServer = 'working';
const smtp = new SMTPServer({
  disabledCommands: ['AUTH', 'STARTTLS'],
  disableReverseLookup: true,
  onMailFrom: (_address, _session, done) =>
    mailServer !== 'silent' && done(mailServer === 'refusing' ? new Error('Try later') : undefined),
  onData: (stream, _session, done) => simpleParser(stream).then((mail) => done(void inbox.push(mail))),
});
await once(smtp.listen(0, '127.0.0.1'), 'listening');
afterAll(() => smtp.close());

const env = { SMTP_URL: `smtp://127.0.0.1:${smtp.server.address().port}`, MAIL_FROM: 'queue@example.com' };
const named = await serverForFile({ env, args: ['--owners', ' Owner@Example.com, partner@example.com'] });
const unnamed = await serverForFile({ env });

async function signInByMail(server, email) {
  const client = server.client();
  await unwrap(client.auth.signInWithOtp({ email }));
  await unwrap(client.auth.verifyOtp({ email, token: /\d{6}/.exec(inbox.at(-1).text)[0], type: 'email' }));
  return client;
}

const create = async (server, email) =>
  (await (await signInByMail(server, email)).rpc('create_business', { name: 'Shop' })).status;

test('with a mail server, codes go by mail in both languages and are never printed', async () => {
  await signInByMail(named, 'reader@example.com');
  expect(inbox.at(-1)).toMatchObject({ to: { text: 'reader@example.com' }, from: { text: 'queue@example.com' } });
  expect(inbox.at(-1).text).toMatch(/sign-in code is \d{6}[^]*رمز دخولك/);
  expect(named.printed.stdout).not.toContain('Sign-in code for');
  expect(named.config.signInCodes).toBe('email');
});

test('only the named owners create a business, and with none named nobody does', async () => {
  expect([await create(named, 'owner@example.com'), await create(named, 'other@example.com')]).toEqual([200, 403]);
  expect(await create(unnamed, 'owner@example.com')).toBe(403);
});

test.each(['refusing', 'silent'])(
  'a %s mail server is reported, and the code may be asked for again at once',
  async (fault) => {
    mailServer = fault;
    expect((await named.client().auth.signInWithOtp({ email: 'retry@example.com' })).error.status).toBe(503);
    mailServer = 'working';
    expect(await unwrap((await signInByMail(named, 'retry@example.com')).rpc('list_branches'))).toEqual([]);
  },
);
