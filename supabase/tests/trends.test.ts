import * as v from 'valibot';
import { expect, test } from 'vitest';
import { rpcs as contract } from '../../app/src/api/contract/index.ts';
import { everyDay } from '../../test-support/hours.ts';
import { clock, newVenue, signedOut } from './support/world.ts';

const trendsOf = async (venue) =>
  v.parse(contract.get_venue_trends.reply, await signedOut.rpc('get_venue_trends', venue.here));

async function joinsAt(venue, counts) {
  for (const [moment, count] of Object.entries(counts)) {
    await clock.set(moment);
    for (let made = 0; made < count; made++) await venue.close(await venue.walkIn(), 'removed');
  }
}

test('the average wait is from joining to the call, once five have been called, for 30 days', async () => {
  const venue = await newVenue();
  await venue.fill(5);
  let last;
  for (let called = 0; called < 5; called++) {
    expect((await trendsOf(venue)).average_wait_minutes).toBeNull();
    await clock.advance('4 minutes');
    last = await venue.close(await venue.callNext(), 'no_show');
  }
  // 4, 8, 12, 16 and 20 minutes. A second call after being brought back is not another wait.
  await clock.advance('50 minutes');
  await venue.act('call_again', await venue.act('call_ticket', await venue.act('bring_back', last)));
  expect((await trendsOf(venue)).average_wait_minutes).toBe(12);

  await clock.advance('30 days');
  expect((await trendsOf(venue)).average_wait_minutes).toBeNull();
});

test('busy hours follow the same weekday of the last four weeks, past midnight, in local time', async () => {
  const venue = await newVenue({ timezone: 'Asia/Kolkata', hours: everyDay('22:00', '01:30') });
  await joinsAt(venue, {
    '2026-12-01T22:10+05:30': 9,
    '2026-12-08T22:59+05:30': 2,
    '2026-12-23T01:00+05:30': 8,
    '2026-12-29T22:00+05:30': 2,
    '2026-12-30T23:00+05:30': 9,
    '2027-01-05T23:00+05:30': 9,
  });

  await clock.set('2027-01-06T00:20+05:30');
  expect(await trendsOf(venue)).toMatchObject({
    weekday: 'tue',
    hour: 24,
    busy_hours: [
      { hour: 22, level: 50 },
      { hour: 23, level: 0 },
      { hour: 24, level: 0 },
      { hour: 25, level: 100 },
    ],
  });
});

test('hours keep their places across a change of the clocks', async () => {
  const venue = await newVenue({ timezone: 'Africa/Cairo', hours: everyDay('09:00', '11:00') });
  await joinsAt(venue, { '2027-04-23T10:30+02:00': 5, '2027-04-30T10:30+03:00': 5 });
  await clock.set('2027-05-07T08:00+03:00');
  expect((await trendsOf(venue)).busy_hours).toEqual([
    { hour: 9, level: 0 },
    { hour: 10, level: 100 },
  ]);
});

test('there are no busy hours from fewer than ten joins, or on a closed day', async () => {
  const venue = await newVenue();
  await joinsAt(venue, { '2026-12-29T10:00Z': 9, '2026-12-30T10:00Z': 10 });
  await clock.set('2027-01-05T10:00Z');
  expect((await trendsOf(venue)).busy_hours).toEqual([]);

  await clock.set('2027-01-06T10:00Z');
  expect((await trendsOf(venue)).busy_hours).toHaveLength(24);
  await venue.update({ hours: { mon: ['09:00', '17:00'] } });
  expect((await trendsOf(venue)).busy_hours).toEqual([]);
});
