import { cached } from '../platform/cache';
import type { Ticket } from './contract';
import { serverNow } from './server-clock';

export interface HeldTicket {
  secret: string;
  ticket: Ticket;
  /** By this device's clock. */
  updatedAt: number;
}

const held = cached<HeldTicket[]>('tickets');

/** This device's tickets, as last seen. */
export function heldTickets(): HeldTicket[] {
  return held.get() ?? [];
}

export function forgetTicket(secret: string): void {
  held.set(heldTickets().filter((entry) => entry.secret !== secret));
}

/** Keeps a ticket while it is active, and a missed one for the hour in which staff can bring it back. */
export function rememberTicket(secret: string, ticket: Ticket): void {
  const others = heldTickets().filter((entry) => entry.secret !== secret);
  const isKept =
    !ticket.closed_at || (ticket.state === 'no_show' && serverNow() - Date.parse(ticket.closed_at) < 3_600_000);
  held.set(isKept ? [{ secret, ticket, updatedAt: Date.now() }, ...others] : others);
}
