import { readdirSync, readFileSync } from 'node:fs';
import { everyDay } from '../test-support/hours.ts';
import { pictureOf } from '../test-support/qr.ts';
import { newEmail } from '../test-support/server.ts';
import {
  button,
  expect,
  expectAccessible,
  field,
  heading,
  joinLine,
  joinUrl,
  openConsole,
  pickImage,
  position,
  row,
  test,
  venueUrl,
} from './fixtures.ts';

const arabic = Object.fromEntries(
  [...readFileSync('app/src/i18n/locales/ar.po', 'utf8').matchAll(/^msgid "(.+)"\nmsgstr "(.+)"/gm)].map(
    ([, id, text]) => [id, text],
  ),
);

/** Goes through every guest screen, and calls `look` on each. */
async function tour({ server, clock }, guest, say, look) {
  const place = { name_en: 'Corner Café', name_ar: 'مقهى الركن', lat: 24.7, lng: 46.7 };
  const venue = await server.venue({ ...place, timezone: 'Asia/Riyadh', hours: everyDay('08:00', '23:00') });
  await clock.set('2031-02-25T14:00:00+03:00');
  await venue.walkIns(...'ABCDEFGHIJ');
  await clock.runFrom('2031-03-04T10:00:00+03:00');
  await expect.poll(async () => (await venue.here('get_console')).waiting).toEqual([]);

  const tap = (name) => row(guest, say(name)).first().click();
  async function at(text) {
    await expect(guest.getByText(say(text)).filter({ visible: true }).first()).toBeVisible();
    await look();
  }
  async function join() {
    await guest.goto(joinUrl(server, venue));
    await field(guest, say('Your name')).fill('سامي');
    await tap('Take my place');
    await expect(position(guest)).toBeVisible();
  }

  await guest.goto(server.url);
  await at('Wait anywhere');
  await tap('Scan code');
  await pickImage(guest, pictureOf([]), say('Pick image'));
  await at('No code was found in that picture. Try one that is sharper or closer.');
  await pickImage(guest, pictureOf(['https://other.example/j/ABCDEFGHJK']), say('Pick image'));
  await at('Another site’s code');

  await guest.goto(venueUrl(server, venue));
  await expect(guest.getByRole('img', { name: say('Map of the venue’s surroundings') })).toBeVisible();
  await at('Average wait');
  await tap('Join the line');
  await tap('Take my place');
  await at('Enter your name.');

  await join();
  await at('Your number');
  await row(guest, /Alert me|نبّهني/).click();
  await at('When to alert you');
  await tap('Close');
  await tap('Share this ticket');
  await at('Copy the link');
  await tap('Close');
  await tap('Leave queue');
  await at('Leave the queue?');
  await tap('Yes, leave');
  await at('You’ve left the line');

  await join();
  await guest.goto(server.url);
  await at('Your tickets');
  const ticket = await venue.here('call_next');
  await at('left to arrive');
  await tap('Back');
  await at('Recent venues');
  await venue.act('close_ticket', ticket, { outcome: 'no_show' });
  await tap('You missed your turn');
  await at('Done');
  await venue.act('bring_back', ticket, { state: 'served' });
  await guest.getByRole('radio').last().click();
  await at('Send rating');
  await tap('Send rating');

  await tap('Settings');
  await at('Delete my data');
  await tap('Sign in');
  const email = newEmail();
  await field(guest, say('Email')).fill(email);
  await at('Sign in to keep your visits');
  await tap('Send code');
  await field(guest, say('Code')).fill(await server.codeFor(email));
  await button(guest, say('Sign in')).click();
  await at('Signed in');
  await tap('History');
  await at('Served');
  await tap('Back');
  await tap('Delete my account');
  await at('Keep everything');
}

for (const [locale, colorScheme, say] of [
  ['en-GB', 'dark', (text) => text],
  ['ar-SA', 'light', (text) => arabic[text]],
]) {
  test(`every guest screen is accessible, translated and fits 320 points (${locale}, ${colorScheme})`, async ({
    server,
    clock,
    newPage,
  }) => {
    const guest = await newPage({ locale, colorScheme, viewport: { width: 320, height: 568 } });
    await tour({ server, clock }, guest, say, async () => {
      await expectAccessible(guest);
      expect(await guest.evaluate(() => document.documentElement.scrollWidth)).toBe(320);
      const text = (await guest.locator('body').innerText()).replace(
        /Virtual Queue|English|العربية|Radar|OpenStreetMap|\S*example\S*/g,
        '',
      );
      expect(text).not.toMatch(locale === 'ar-SA' ? /[a-z\d]/i : /[\u0600-\u06ff]/);
    });
  });
}

test('every guest screen, and the console, work without what Safari gained after 15.0', async ({
  server,
  clock,
  newPage,
}) => {
  const guest = await newPage();
  await guest.addInitScript(() => {
    const gained = [
      [Array.prototype, 'at findLast findLastIndex toSorted toReversed toSpliced with'],
      [String.prototype, 'at isWellFormed toWellFormed'],
      [Object, 'hasOwn groupBy'],
      [Promise, 'withResolvers try'],
      [URL, 'canParse parse'],
      [AbortSignal, 'timeout any'],
      [AbortSignal.prototype, 'throwIfAborted'],
      [Crypto.prototype, 'randomUUID'],
      [Navigator.prototype, 'locks vibrate'],
      [Intl, 'supportedValuesOf'],
      [window, 'structuredClone BroadcastChannel Notification requestIdleCallback reportError OffscreenCanvas'],
    ];
    for (const [owner, names] of gained) for (const name of names.split(' ')) delete owner[name];
  });
  await tour(
    { server, clock },
    guest,
    (text) => text,
    () => undefined,
  );

  const venue = await server.venue();
  await guest.evaluate(() => localStorage.clear());
  await joinLine(guest, server, venue);
  await openConsole(guest, server, venue);
  await expect(guest.getByTestId('waiting-ticket')).toContainText('Sam');
  await expect(heading(guest, 'Corner Café')).toBeVisible();
});

test('no script of the pages has a pattern that Safari 15 cannot parse', () => {
  const scripts = readdirSync('dist/web/assets').filter((name) => /^(guest|index|ar|en)-.*\.js$/.test(name));
  expect(scripts.length).toBeGreaterThanOrEqual(6);
  expect(scripts.filter((name) => /\(\?<[=!]/.test(readFileSync(`dist/web/assets/${name}`, 'utf8')))).toEqual([]);
});
