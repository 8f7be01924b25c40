// All that Join needs a session or a socket for. The guest pages load it after the form is drawn.
import type { RpcArgs, Venue } from '../../api/contract';
import { fetchVenue } from '../../api/fetch-venue';
import { forgetTicket, type HeldTicket, rememberTicket } from '../../api/held-tickets';
import { channel, keepFresh } from '../../api/keep-fresh';
import { codeOf } from '../../api/refusal';
import { guestRpc } from '../../api/rpc';

/** Resolves with the ticket's secret. */
export async function joinQueue(args: RpcArgs<'join_queue'>): Promise<string> {
  const ticket = await guestRpc('join_queue', args);
  const secret = ticket.secret ?? '';
  rememberTicket(secret, ticket);
  return secret;
}

/** When the server cannot say, the ticket is taken to stand. */
export async function isStillActive({ secret }: HeldTicket): Promise<boolean> {
  const isActive = await guestRpc('open_ticket', { secret }).then(
    (ticket) => ticket.closed_at === null,
    (error: unknown) => codeOf(error) !== 'ticket_not_found',
  );
  if (!isActive) forgetTicket(secret);
  return isActive;
}

interface VenueListener {
  onVenue: (venue: Venue) => void;
  onFailure: (code: string) => void;
}

/** Returns the stop. */
export function watchVenue(joinCode: string, branchId: string, { onVenue, onFailure }: VenueListener): () => void {
  return keepFresh({
    subscriptions: [channel('venue', branchId, ({ venue }) => onVenue(venue))],
    read: () => fetchVenue(joinCode),
    onRead: onVenue,
    onFailure,
  }).stop;
}
