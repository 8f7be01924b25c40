// All that Join needs a session or a socket for. The guest pages load it after the form is drawn.
import { hasStoredSession } from '../../api/client';
import type { RpcArgs, Ticket, Venue } from '../../api/contract';
import { fetchVenue } from '../../api/fetch-venue';
import { heldTickets, rememberTicket } from '../../api/held-tickets';
import { channel, keepFresh } from '../../api/keep-fresh';
import { recheckTicket } from '../../api/recheck-ticket';
import { guestRpc, rpc } from '../../api/rpc';

/** Resolves with the ticket's secret. */
export async function joinQueue(args: RpcArgs<'join_queue'>): Promise<string> {
  const ticket = await guestRpc('join_queue', args);
  const secret = ticket.secret ?? '';
  rememberTicket(secret, ticket);
  return secret;
}

/** The secret of this device's active ticket at a branch. A join whose reply was lost is known only to the server. */
export async function findActiveTicket(branchId: string): Promise<string | undefined> {
  const isHere = ({ branch_id }: Ticket): boolean => branch_id === branchId;
  const remembered = await Promise.all(
    heldTickets()
      .filter(({ ticket }) => isHere(ticket))
      .map(recheckTicket),
  );
  const active =
    remembered.find((ticket) => ticket?.closed_at === null) ??
    (hasStoredSession() ? (await rpc('list_tickets', {})).find(isHere) : undefined);
  return active?.secret ?? undefined;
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
