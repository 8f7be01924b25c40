import { cached } from '../platform/cache';
import type { Ticket } from './contract';

export interface HeldTicket {
  secret: string;
  ticket: Ticket;
  /** By this device's clock. */
  updatedAt: number;
}

const held = cached<HeldTicket[]>('tickets');

/** This device's active tickets, as last seen. */
export function heldTickets(): HeldTicket[] {
  return held.get() ?? [];
}

export function forgetTicket(secret: string): void {
  held.set(heldTickets().filter((entry) => entry.secret !== secret));
}

/** Keeps a ticket while it is active. */
export function rememberTicket(secret: string, ticket: Ticket): void {
  const others = heldTickets().filter((entry) => entry.secret !== secret);
  held.set(ticket.closed_at ? others : [{ secret, ticket, updatedAt: Date.now() }, ...others]);
}
