// The RPCs as the app knows them. The app imports only types from here, so the schemas cost it nothing;
// the database's tests check them against the real functions and their replies.
import * as v from 'valibot';

const text = v.string();
const id = v.string();
const time = v.string();
const count = v.number();
/** A number, or what a person typed for one. */
const typedNumber = v.union([v.number(), v.string()]);

const locale = v.picklist(['en', 'ar']);
const queueState = v.picklist(['open', 'paused', 'closed']);
const weekday = v.picklist(['mon', 'tue', 'wed', 'thu', 'fri', 'sat', 'sun']);
const hours = v.record(weekday, v.array(text));
const stamped = { version: count, server_time: time };

const venueName = v.strictObject({ name_en: v.nullable(text), name_ar: v.nullable(text) });

const venueHeading = v.strictObject({
  ...venueName.entries,
  queue_state: queueState,
  in_hours: v.boolean(),
});

const venue = v.strictObject({
  ...venueHeading.entries,
  ...stamped,
  id,
  status: v.picklist(['open', 'busy', 'closed']),
  join_refusal: v.nullable(v.picklist(['queue_closed', 'queue_paused', 'queue_full'])),
  opens_at: v.nullable(time),
  /** The same by the venue's clock, with no zone. */
  opens_at_local: v.nullable(text),
  waiting: count,
  wait_minutes: count,
  recent_calls: v.array(v.strictObject({ number: count, counter_id: v.nullable(id), called_at: time })),
  remote_join: v.boolean(),
  hours,
  timezone: text,
  lat: v.nullable(v.number()),
  lng: v.nullable(v.number()),
});

const trends = v.strictObject({
  average_wait_minutes: v.nullable(count),
  weekday,
  /** Hours count from the midnight that began `weekday`, so they pass 24 at a venue that is open late. */
  hour: count,
  busy_hours: v.array(v.strictObject({ hour: count, level: count })),
});

const branch = v.strictObject({
  ...venue.entries,
  business_id: id,
  business_name: text,
  owns_business: v.boolean(),
  role: v.picklist(['owner', 'staff']),
  service_minutes: count,
  grace_minutes: count,
  busy_threshold: count,
  join_code: text,
  created_at: time,
});

const branchChanges = v.partial(
  v.strictObject({
    name_en: text,
    name_ar: text,
    timezone: text,
    hours,
    service_minutes: typedNumber,
    grace_minutes: typedNumber,
    busy_threshold: typedNumber,
    remote_join: v.boolean(),
  }),
);

const ticketProgress = v.strictObject({
  id,
  state: v.picklist(['waiting', 'called', 'served', 'no_show', 'left', 'removed']),
  close_reason: v.nullable(v.picklist(['grace_expired', 'day_ended', 'recorded_late'])),
  counter_id: v.nullable(id),
  on_my_way_at: v.nullable(time),
  called_at: v.nullable(time),
  grace_deadline: v.nullable(time),
  arrived_at: v.nullable(time),
  closed_at: v.nullable(time),
});

const listedTicket = v.strictObject({
  ...ticketProgress.entries,
  branch_id: id,
  line_id: id,
  number: count,
  display_name: v.nullable(text),
  party_size: count,
  note: v.nullable(text),
  locale,
  source: v.picklist(['qr', 'remote', 'walk_in']),
  alert_at_ahead: count,
  alert_sent: v.boolean(),
  quoted_position: count,
  quoted_minutes: count,
  joined_at: time,
});

const ticket = v.strictObject({
  ...listedTicket.entries,
  ...stamped,
  position: v.nullable(count),
  wait_minutes: v.nullable(count),
  secret: v.nullable(text),
  stars: v.nullable(count),
  venue: venueHeading,
});

const visit = v.strictObject({
  ...v.pick(ticket, ['id', 'branch_id', 'number', 'state', 'close_reason', 'joined_at', 'called_at', 'stars', 'secret'])
    .entries,
  venue: venueName,
});

const ticketChanges = v.partial(v.strictObject({ on_my_way: v.boolean(), alert_at_ahead: count, locale }));

const feedback = v.strictObject({
  id,
  ticket_id: id,
  branch_id: id,
  stars: count,
  comment: v.nullable(text),
  created_at: time,
});

const consoleReply = v.strictObject({
  ...stamped,
  branch,
  /** A bare number stands for a ticket that has not changed. */
  waiting: v.array(v.union([listedTicket, count])),
  called: v.array(listedTicket),
  missed: v.array(listedTicket),
});

const request = { request_id: v.optional(text) };
const onBranch = { branch_id: id, ...request };
const onTicket = { ticket_id: id, ...request };
const party = { party_size: v.optional(typedNumber), note: v.optional(text), locale: v.optional(locale) };

export const rpcs = {
  get_venue: { args: v.strictObject({ join_code: v.optional(text), branch_id: v.optional(id) }), reply: venue },
  get_venue_trends: { args: v.strictObject({ branch_id: id }), reply: trends },
  join_queue: { args: v.strictObject({ join_code: text, display_name: text, ...party, ...request }), reply: ticket },
  join_remotely: { args: v.strictObject({ ...onBranch, display_name: text, ...party }), reply: ticket },
  list_tickets: { args: v.strictObject({}), reply: v.array(ticket) },
  open_ticket: { args: v.strictObject({ secret: text }), reply: ticket },
  update_ticket: { args: v.strictObject({ ...onTicket, changes: ticketChanges }), reply: ticket },
  leave_queue: { args: v.strictObject(onTicket), reply: ticket },
  submit_feedback: { args: v.strictObject({ ...onTicket, stars: count, comment: v.optional(text) }), reply: feedback },

  list_history: {
    args: v.strictObject({ before: v.optional(id) }),
    reply: v.strictObject({ visits: v.array(visit), has_more: v.boolean() }),
  },
  start_handover: { args: v.strictObject({}), reply: v.strictObject({ token: text }) },
  finish_handover: { args: v.strictObject({ token: text, ...request }), reply: v.null() },
  delete_account: { args: v.strictObject({ secrets: v.optional(v.array(text)) }), reply: v.null() },

  delete_business: { args: v.strictObject({ business_id: id, ...request }), reply: v.null() },
  create_business: {
    args: v.strictObject({ name: text, branch: v.optional(branchChanges), ...request }),
    reply: branch,
  },
  list_branches: { args: v.strictObject({}), reply: v.array(branch) },
  update_branch: { args: v.strictObject({ ...onBranch, changes: branchChanges }), reply: branch },

  get_console: { args: v.strictObject({ branch_id: id, since: v.optional(count) }), reply: consoleReply },
  set_queue_state: { args: v.strictObject({ ...onBranch, state: queueState }), reply: branch },
  add_walk_in: { args: v.strictObject({ ...onBranch, display_name: v.optional(text), ...party }), reply: ticket },
  call_next: { args: v.strictObject(onBranch), reply: v.nullable(ticket) },
  call_ticket: { args: v.strictObject(onTicket), reply: ticket },
  call_again: { args: v.strictObject(onTicket), reply: ticket },
  mark_arrived: { args: v.strictObject(onTicket), reply: ticket },
  skip_ticket: { args: v.strictObject(onTicket), reply: ticket },
  close_ticket: {
    args: v.strictObject({ ...onTicket, outcome: v.picklist(['served', 'no_show', 'removed']) }),
    reply: ticket,
  },
  bring_back: {
    args: v.strictObject({ ...onTicket, state: v.optional(v.picklist(['waiting', 'served'])) }),
    reply: ticket,
  },
};

/** What is broadcast to each audience. */
export const broadcasts = {
  venue: v.object({ version: count, venue }),
  ticket: v.object({ version: count, ticket: ticketProgress }),
  staff: v.object({ version: count }),
  line: v.object({
    version: count,
    order: text,
    waits: v.array(v.strictTuple([count, v.number()])),
    wait_step: count,
    venue: venueHeading,
  }),
};

export type RpcName = keyof typeof rpcs;
export type RpcArgs<Name extends RpcName> = v.InferInput<(typeof rpcs)[Name]['args']>;
export type RpcReply<Name extends RpcName> = v.InferOutput<(typeof rpcs)[Name]['reply']>;

export type Audience = keyof typeof broadcasts;
export type Broadcast<To extends Audience> = v.InferOutput<(typeof broadcasts)[To]>;

export type Locale = v.InferOutput<typeof locale>;
export type QueueState = v.InferOutput<typeof queueState>;
export type Hours = v.InferOutput<typeof hours>;
export type Weekday = keyof Hours;
export type VenueName = v.InferOutput<typeof venueName>;
export type Trends = v.InferOutput<typeof trends>;
export type Visit = v.InferOutput<typeof visit>;
export type TicketChanges = v.InferOutput<typeof ticketChanges>;
export type VenueHeading = v.InferOutput<typeof venueHeading>;
export type Venue = v.InferOutput<typeof venue>;
export type Branch = v.InferOutput<typeof branch>;
export type ListedTicket = v.InferOutput<typeof listedTicket>;
export type Ticket = v.InferOutput<typeof ticket>;
