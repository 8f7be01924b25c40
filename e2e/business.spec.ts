import { desktop } from '../test-support/browser.ts';
import { newEmail } from '../test-support/server.ts';
import { button, expect, field, heading, joinLine, openConsole, position, signIn, test } from './fixtures.ts';

const calledNumbers = async (venue) => (await venue.here('get_console')).called.map((ticket) => ticket.number);

test('a double tap on Call next calls one guest, and the button does not move', async ({ server, newPage }) => {
  const venue = await server.venue();
  await venue.walkIns('Lina', 'Omar', 'Noor');
  const staff = await openConsole(await newPage(), server, venue);
  const before = await button(staff, 'Call next').boundingBox();

  await button(staff, 'Call next').dblclick();
  await expect(staff.getByTestId('called-ticket')).toContainText('Lina');
  await expect(button(staff, 'Call next')).toHaveAttribute('aria-busy', 'false');
  await expect(staff.getByText(/^You called: Number 1/)).toBeVisible();
  expect(await calledNumbers(venue)).toEqual([1]);
  expect(await button(staff, 'Call next').boundingBox()).toEqual(before);
});

test('a call whose reply is lost can be retried, and calls nobody else', async ({ server, newPage }) => {
  const venue = await server.venue();
  await venue.walkIns('Lina', 'Omar');
  const staff = await openConsole(await newPage(), server, venue);
  await staff.route('**/rpc/call_next', (route) => route.fetch().then(() => route.abort()), { times: 1 });

  await button(staff, 'Call next').click();
  await Promise.all([staff.waitForResponse('**/rpc/call_next'), button(staff, 'Try again').click()]);
  await expect(staff.getByRole('alert')).toHaveCount(0);
  expect(await calledNumbers(venue)).toEqual([1]);
});

test('the loser of a race is told what happened', async ({ server, newPage }) => {
  const venue = await server.venue();
  await venue.walkIns('Lina');
  const staff = await openConsole(await newPage(), server, venue);
  await staff.route('**/rpc/call_ticket', (route) => venue.here('call_next').then(() => route.continue()));

  await staff.getByRole('button', { name: /^Call Number 1/ }).click();
  await expect(staff.getByRole('alert')).toHaveText(/^Number 1, .Lina.: Someone has already called that guest.$/);
  await expect(staff.getByTestId('called-ticket')).toContainText('Lina');
});

test('staff add a walk-in, skip, check in, mark a no-show, remove and pause', async ({ server, newPage }) => {
  const venue = await server.venue();
  const staff = await openConsole(await newPage(desktop), server, venue);
  const guest = await joinLine(await newPage(), server, venue, '<b>Sam</b> {0}');
  const [waiting, called] = [staff.getByTestId('waiting-ticket'), staff.getByTestId('called-ticket')];
  const more = (row) => row.getByRole('button', { name: /^More for/ }).click();

  await button(guest, "I'm on my way").click();
  await expect(waiting).toContainText([/<b>Sam<\/b> \{0\}.*On the way/]);

  await button(staff, 'Add walk-in').click();
  await button(staff, 'Add to the line').click();
  await expect(staff.getByRole('dialog')).toContainText('2About 20 min');
  await button(staff, 'Done').click();

  await button(staff, 'Call next').click();
  await more(called);
  await button(staff, 'Skip: three places back').click();
  await expect(position(guest)).toHaveText('2');
  await expect(waiting).toContainText(['Walk-in', 'Sam']);

  await button(staff, 'Call next').click();
  await button(staff, 'No-show').click();
  await expect(called).toHaveCount(0);
  await button(staff, 'Call next').click();
  await button(staff, 'Arrived').click();
  await expect(heading(guest, 'You’re checked in')).toBeVisible();
  await more(called);
  await button(staff, 'Remove from the line').click();
  await expect(heading(guest, 'The staff removed your ticket')).toBeVisible();

  await staff.getByRole('radio', { name: 'Paused' }).click();
  await expect(staff.getByRole('radio', { name: 'Paused' })).toBeChecked();
  expect(await venue.here('get_venue')).toMatchObject({ join_refusal: 'queue_paused' });
});

test('settings name a bad value, ask before they are lost, and save as typed', async ({ server, newPage }) => {
  const venue = await server.venue();
  const owner = await openConsole(await newPage(desktop), server, venue);
  await button(owner, 'Code and settings').click();

  await field(owner, 'Minutes to arrive').fill('45');
  await button(owner, 'Open the console').click();
  await owner.getByRole('dialog').getByRole('button', { name: 'Save changes' }).click();
  await expect(field(owner, 'Minutes to arrive')).toHaveAccessibleDescription(
    'Minutes to arrive must be from 1 to 30.',
  );

  await field(owner, 'Minutes to arrive').fill('١٢');
  await owner.getByRole('radio', { name: 'Set hours' }).click();
  await field(owner, 'Sunday closes').fill('5pm');
  await button(owner, 'Save changes').click();
  await expect(owner.getByRole('alert')).toContainText('24-hour clock');
  await expect(field(owner, 'Sunday closes')).toBeFocused();
  await field(owner, 'Sunday closes').fill('2:00');
  await expect(owner.getByText('Closes the next day')).toBeVisible();
  await owner.getByRole('checkbox', { name: 'Friday' }).click();
  await button(owner, 'Use Sunday’s hours for every open day').click();
  await button(owner, 'Save changes').click();
  await expect(button(owner, 'Saved')).toBeVisible();

  const [{ grace_minutes, hours }] = (await venue.staff.rpc('list_branches')).data;
  expect([grace_minutes, hours.sat, hours.fri]).toEqual([12, ['09:00', '02:00'], undefined]);
  await field(owner, 'Busy level').fill('3');
  await button(owner, 'Back').click();
  await button(owner, 'Leave without saving').click();
  await expect(button(owner, 'Call next')).toBeVisible();
});

test('signing in says where the code is, refuses a wrong one, and lasts until signing out', async ({
  server,
  newPage,
}) => {
  const [{ email }, owner] = [await server.venue(), await newPage()];
  await owner.goto(`${server.url}/business`);
  await field(owner, 'Email').fill('owner at example');
  await button(owner, 'Send code').click();
  await expect(owner.getByRole('alert')).toContainText('Enter an email address');

  await field(owner, 'Email').fill(email);
  await button(owner, 'Send code').click();
  await expect(owner.getByText('is printed in its terminal')).toBeVisible();
  await field(owner, 'Code').fill('12');
  await button(owner, 'Sign in').click();
  await expect(owner.getByRole('alert')).toContainText('That code is wrong or has expired.');

  // The code that was already sent still works after a reload, and after asking again too soon.
  await owner.reload();
  await button(owner, 'Use another email').click();
  await signIn(owner, server, email);
  await expect(heading(owner, 'Branches')).toBeVisible();
  await owner.reload();
  await button(owner, 'Sign out').click();
  await expect(field(owner, 'Email')).toBeVisible();
});

test('another business’s console shows nothing', async ({ server, newPage }) => {
  const [venue, outsider] = [await server.venue(), await newPage()];
  await venue.walkIns('Lina');
  await outsider.goto(`${server.url}/business/${venue.branch.id}`);
  await signIn(outsider, server, newEmail());
  await expect(outsider.getByText('Your account can’t do this.')).toBeVisible();
  await expect(outsider.getByText('Lina')).toHaveCount(0);
});

test('a tap aimed at a row that has just moved does nothing', async ({ server, newPage }) => {
  const venue = await server.venue();
  await venue.walkIns('Lina', 'Omar');
  const [first] = [await venue.here('call_next'), await venue.here('call_next')];
  const staff = await openConsole(await newPage(desktop), server, venue);
  await expect(staff.getByTestId('called-ticket')).toHaveCount(2);

  const tapped = staff.evaluate(
    () =>
      new Promise((resolve) => {
        new MutationObserver((_, observer) => {
          if (document.querySelectorAll('[data-testid=called-ticket]').length > 1) return;
          observer.disconnect();
          resolve(document.querySelector('[aria-label=No-show]').click());
        }).observe(document.body, { childList: true, subtree: true });
      }),
  );
  await staff.evaluate(() => undefined);
  await venue.act('close_ticket', first, { outcome: 'served' });
  await tapped;

  await button(staff, 'Arrived').click();
  await expect(staff.getByTestId('called-ticket')).toContainText('Here');
});

test('one slow command holds up no other guest’s', async ({ server, newPage }) => {
  const venue = await server.venue();
  await venue.walkIns('Lina', 'Omar');
  await Promise.all([venue.here('call_next'), venue.here('call_next')]);
  const staff = await openConsole(await newPage(desktop), server, venue);
  await staff.route('**/rpc/close_ticket', () => undefined, { times: 1 });

  await button(staff, 'Served').first().click();
  await button(staff, 'Served').last().click({ timeout: 5000 });
  await expect.poll(() => calledNumbers(venue)).toEqual([1]);
  await expect(staff.getByRole('alert')).toHaveText(/Lina.*taking too long/);
});

test('once the list shows a call whose reply was lost, Call next calls the next guest', async ({ server, newPage }) => {
  const venue = await server.venue();
  await venue.walkIns('Lina', 'Omar');
  const staff = await openConsole(await newPage(), server, venue);
  await staff.route('**/rpc/call_next', (route) => route.fetch().then(() => route.abort()), { times: 1 });

  await button(staff, 'Call next').click();
  await expect(staff.getByTestId('called-ticket')).toHaveCount(1);
  await button(staff, 'Call next').click();
  await expect.poll(() => calledNumbers(venue)).toEqual([1, 2]);
});

test('the console works by keyboard', async ({ server, newPage }) => {
  const venue = await server.venue();
  await venue.walkIns('Lina', 'Omar', 'Noor');
  const staff = await openConsole(await newPage(desktop), server, venue);
  await button(staff, 'Call next').focus();

  for (const called of [1, 2]) {
    await expect(button(staff, 'Call next')).toHaveAttribute('aria-busy', 'false');
    await staff.keyboard.press('Enter');
    await expect(staff.getByTestId('called-ticket')).toHaveCount(called);
  }
  await staff.getByRole('radio', { name: 'Closed' }).press('Space');
  await expect(staff.getByRole('radio', { name: 'Closed' })).toBeChecked();
});

test('saving settings leaves alone what someone else changed', async ({ server, newPage }) => {
  const venue = await server.venue();
  const owner = await openConsole(await newPage(desktop), server, venue);
  await button(owner, 'Code and settings').click();
  await field(owner, 'Minutes per guest').fill('12');
  await venue.here('update_branch', { changes: { grace_minutes: 20 } });

  await button(owner, 'Save changes').click();
  await expect(button(owner, 'Saved')).toBeVisible();
  expect((await venue.here('get_console')).branch).toMatchObject({ service_minutes: 12, grace_minutes: 20 });
});
