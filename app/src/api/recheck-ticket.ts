import type { Ticket } from './contract';
import { forgetTicket, type HeldTicket, rememberTicket } from './held-tickets';
import { codeOf } from './refusal';
import { guestRpc } from './rpc';

/** Brings a remembered ticket up to date. When the server cannot say, it is taken to stand. */
export async function recheckTicket({ secret, ticket }: HeldTicket): Promise<Ticket | undefined> {
  try {
    const fresh = await guestRpc('open_ticket', { secret });
    rememberTicket(secret, fresh);
    return fresh;
  } catch (error) {
    if (codeOf(error) !== 'ticket_not_found') return ticket;
    forgetTicket(secret);
    return undefined;
  }
}
