import { assign, enqueueActions, sendTo, setup } from 'xstate';
import { isConnectionProblem } from '../../api/refusal';
import { newRequestId } from '../../api/request-id';
import { doubleTapMs } from '../../ui/use-double-tap-guard';
import { type Command, commandOn, subjectOf } from './commands';
import { connection, type ConsoleNews } from './connection';
import type { Queue } from './read-queue';

interface Context {
  branchId: string;
  queue?: Queue;
  /** Why the last read failed. */
  problem?: string;
  underWay: Command[];
  failure?: Extract<ConsoleNews, { type: 'commandFailed' }>;
  /** The ticket that this console called last. */
  lastCalledId?: string;
}

type Event = ConsoleNews | { type: 'act'; command: Command } | { type: 'refresh' } | { type: 'dismiss' };

/** A guest joining at the back moves nobody's row. */
function movesRows(before: Queue | undefined, after: Queue): boolean {
  const layout = (queue?: Queue): string =>
    [queue?.called, queue?.missed, queue?.waiting]
      .map((tickets = []) => tickets.map(({ id, on_my_way_at }) => `${id} ${on_my_way_at}`).join())
      .join('|');
  return before !== undefined && !layout(after).startsWith(layout(before));
}

/** Until the list shows that a lost Call next went through, tapping it again is the same request. */
function withRequestId(command: Command, { failure, queue }: Context): Command {
  const repeatsLostCall =
    command.name === 'call_next' &&
    failure?.command.name === 'call_next' &&
    failure.nextInLine === queue?.waiting[0]?.id;
  if (repeatsLostCall) return failure.command;
  return { ...command, args: { request_id: newRequestId(), ...command.args } } as Command;
}

export const consoleMachine = setup({
  types: { context: {} as Context, events: {} as Event, input: {} as { branchId: string } },
  actors: { connection },
  actions: {
    showQueue: assign(({ event }) => (event.type === 'read' ? { queue: event.queue, problem: undefined } : {})),
  },
}).createMachine({
  context: ({ input }) => ({ branchId: input.branchId, underWay: [] }),
  invoke: { id: 'connection', src: 'connection', input: ({ context }) => context },
  initial: 'loading',
  on: {
    read: { target: '.live', actions: 'showQueue' },
    readFailed: [
      {
        guard: ({ event }) => isConnectionProblem(event.code),
        target: '.offline',
        actions: assign({ problem: ({ event }) => event.code }),
      },
      // Someone who has lost access keeps no guest's name on screen.
      { target: '.refused', actions: assign({ problem: ({ event }) => event.code, queue: undefined }) },
    ],
    refresh: { actions: sendTo('connection', { type: 'refresh' }) },
    called: { actions: assign({ lastCalledId: ({ event }) => event.ticketId }) },
    commandFailed: { actions: assign({ failure: ({ event }) => event }) },
    commandSettled: {
      actions: assign({
        underWay: ({ context, event }) => context.underWay.filter((command) => command !== event.command),
      }),
    },
    dismiss: { actions: assign({ failure: undefined }) },
  },
  states: {
    loading: {},
    live: {
      initial: 'steady',
      on: {
        read: [
          {
            guard: ({ context, event }) => movesRows(context.queue, event.queue),
            target: '.moved',
            actions: 'showQueue',
          },
          { actions: 'showQueue' },
        ],
        act: {
          guard: ({ context, event }) => !commandOn(subjectOf(event.command), context.underWay),
          actions: enqueueActions(({ context, event, enqueue }) => {
            const { failure, underWay } = context;
            const command = withRequestId(event.command, context);
            // What may not have happened to another guest stays on show.
            const stillMatters =
              failure && isConnectionProblem(failure.code) && subjectOf(failure.command) !== subjectOf(command);
            enqueue.assign({ underWay: [...underWay, command], failure: stillMatters ? failure : undefined });
            enqueue.sendTo('connection', { type: 'run', command });
          }),
        },
      },
      states: {
        steady: {},
        // A finger already on its way would land on another guest's row.
        moved: { after: { [doubleTapMs]: 'steady' } },
      },
    },
    offline: {},
    refused: {},
  },
});
