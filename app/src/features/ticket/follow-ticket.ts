import { type EventObject, fromCallback } from 'xstate';
import type { Broadcast, Ticket } from '../../api/contract';
import { channel, keepFresh, type Subscription } from '../../api/keep-fresh';
import { standingIn } from '../../api/line-snapshot';
import { guestRpc } from '../../api/rpc';

export type TicketNews =
  | { type: 'read'; reply: Ticket }
  | { type: 'readFailed'; code: string }
  | { type: 'progress'; message: Broadcast<'ticket'> }
  | { type: 'snapshot'; message: Broadcast<'line'> };

/** Reads by the link's secret, which also finds a replacement ticket and mends a lost session. */
export const followTicket = fromCallback<EventObject, { secret: string; ticket?: Ticket }>(({ input, sendBack }) => {
  const { secret, ticket } = input;
  const report: (news: TicketNews) => void = sendBack;
  const subscriptions: Subscription[] = [];

  if (ticket) {
    subscriptions.push(
      channel('ticket', ticket.id, (message) => {
        report({ type: 'progress', message });
        void refresh();
      }),
    );
  }
  if (ticket?.state === 'waiting') {
    subscriptions.push(
      channel('line', ticket.line_id, (message) => {
        // Being missing from the line means that news of the ticket itself was lost.
        if (standingIn(message, ticket.number)) report({ type: 'snapshot', message });
        else void refresh();
      }),
    );
  }

  const { refresh, stop } = keepFresh({
    subscriptions,
    read: () => guestRpc('open_ticket', { secret }),
    onRead: (reply) => report({ type: 'read', reply }),
    onFailure: (code) => report({ type: 'readFailed', code }),
  });
  return stop;
});
