import type { ListedTicket, RpcReply } from '../../api/contract';
import { rpc } from '../../api/rpc';

export interface Queue extends RpcReply<'get_console'> {
  waiting: ListedTicket[];
}

/** Asks only for what has changed. Unchanged tickets keep their identity, so their rows do not redraw. */
export async function readQueue(branchId: string, earlier?: Queue): Promise<Queue> {
  const reply = await rpc('get_console', { branch_id: branchId, since: earlier?.version });
  const known = new Map(earlier?.waiting.map((ticket) => [ticket.number, ticket]));
  const waiting = reply.waiting.flatMap((entry) => (typeof entry === 'number' ? (known.get(entry) ?? []) : entry));

  // A ticket can move up into the listed part of a very long line without changing.
  const isWhole = waiting.length === reply.waiting.length && reply.version >= (earlier?.version ?? 0);
  return isWhole ? { ...reply, waiting } : readQueue(branchId);
}
