import { describe, expect, test } from 'vitest';
import { broadcastsOf, clock, database, newVenue, runTimedWork, sql } from './support/world.ts';

const audiences = (sent) => sent.map(({ topic }) => topic.split(':')[0]).sort();

describe('broadcasts', () => {
  test('a join at the back is not sent to those ahead', async () => {
    const venue = await newVenue();
    await venue.join();
    expect(audiences(await broadcastsOf(() => venue.join()))).toEqual(['staff', 'venue']);
  });

  test('a call carries the reply’s version to everyone, and only that to staff', async () => {
    const venue = await newVenue();
    await venue.fill(2);
    let called;
    const sent = await broadcastsOf(async () => (called = await venue.callNext()));

    expect(sent.map(({ payload }) => payload.version)).toEqual(Array(4).fill(called.version));
    const to = (topic) => sent.find((message) => message.topic === topic).payload;
    expect(to(`staff:${venue.branch.id}`)).toEqual({ id: expect.any(String), version: called.version });
    expect(to(`ticket:${called.id}`).ticket).toMatchObject({ state: 'called', grace_deadline: called.grace_deadline });
    expect(to(`venue:${venue.branch.id}`).venue).toMatchObject({ waiting: 1, recent_calls: [{ number: 1 }] });
  });

  test('those waiting hear that the queue has closed', async () => {
    const venue = await newVenue();
    const { line_id } = await venue.join();
    expect(await broadcastsOf(() => venue.update({ queue_state: 'closed' }))).toContainEqual({
      topic: `line:${line_id}`,
      payload: expect.objectContaining({ order: '1', venue: expect.objectContaining({ queue_state: 'closed' }) }),
    });
  });

  test('many tickets expiring share one snapshot, and idle timed work sends nothing', async () => {
    await clock.advance('1 year').then(runTimedWork);
    await (await newVenue()).fill(3);
    expect(await broadcastsOf(runTimedWork)).toEqual([]);
    await clock.advance('24 hours');
    expect(audiences(await broadcastsOf(runTimedWork))).toEqual([
      'line',
      'staff',
      'ticket',
      'ticket',
      'ticket',
      'venue',
    ]);
  });

  test('a message far over NOTIFY’s limit arrives whole', async () => {
    const text = `${'😀'.repeat(9000)} ${'a'.repeat(20_000)}`;
    const sent = await broadcastsOf(() => sql(`select realtime.send($1, 'changed', 'line:big')`, { text }));
    expect(sent).toMatchObject([{ topic: 'line:big', payload: { text } }]);
  });

  test('a broadcast that fails leaves its transaction whole', async () => {
    const results = await database.owner.query(
      `begin; select realtime.send('{}', 'changed', repeat('x', 9000)); select 1 as alive; commit`,
    );
    expect(results[2].rows).toEqual([{ alive: 1 }]);
  });
});

describe('the outbox', () => {
  const alertsOf = async (ticket) =>
    (await sql('select * from private.alerts where ticket_id = $1 order by id', ticket.id)).map(
      ({ kind, dropped_at }) => (dropped_at ? `dropped ${kind}` : kind),
    );

  test('gets one "almost" alert when a guest reaches their setting', async () => {
    const venue = await newVenue();
    const fourth = (await venue.fill(4)).at(-1);
    expect(await alertsOf(fourth)).toEqual([]);
    await venue.callNext();
    expect(await alertsOf(fourth)).toEqual(['almost_your_turn']);
    await venue.callNext();
    expect(await alertsOf(fourth)).toEqual(['almost_your_turn']);
  });

  test('gets it on joining near the front, or on raising the setting', async () => {
    const [, , third, , fifth] = await (await newVenue()).fill(5);
    await fifth.guest.rpc('update_ticket', { ticket_id: fifth.id, changes: { alert_at_ahead: 5 } });
    expect([await alertsOf(third), await alertsOf(fifth)]).toEqual([['almost_your_turn'], ['almost_your_turn']]);
  });

  test('gets "your turn" for each call, never "almost" after one, and keeps nothing stale', async () => {
    const venue = await newVenue();
    const fifth = (await venue.fill(5)).at(-1);
    await venue.act('skip_ticket', await venue.act('call_ticket', fifth));
    for (let calls = 0; calls < 4; calls++) await venue.callNext();
    expect(await alertsOf(fifth)).toEqual(['dropped your_turn', 'your_turn']);
    await venue.close(fifth, 'served');
    expect(await alertsOf(fifth)).toEqual(['dropped your_turn', 'dropped your_turn']);
  });
});
