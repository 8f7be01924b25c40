import { assign, enqueueActions, sendTo, setup } from 'xstate';
import type { Ticket } from '../../api/contract';
import { isConnectionProblem } from '../../api/refusal';
import { newRequestId } from '../../api/request-id';
import { doubleTapMs } from '../../ui/use-double-tap-guard';
import { type Command, commandOn, subjectOf } from './commands';
import { connection, type ConsoleNews } from './connection';
import { foresee } from './foresee';
import type { Queue } from './read-queue';

interface Context {
  branchId: string;
  /** As the server last gave it. */
  confirmed?: Queue;
  /** The same, with what the commands under way are expected to do. */
  queue?: Queue;
  /** Why the last read failed. */
  problem?: string;
  underWay: Command[];
  failure?: Extract<ConsoleNews, { type: 'commandFailed' }>;
  /** The ticket that this console last called or ended. */
  lastHandled?: Ticket;
}

type Event = ConsoleNews | { type: 'act'; command: Command } | { type: 'refresh' | 'dismiss' | 'rowsMoved' };

/** A guest joining at the back moves nobody's row. */
function movesRows(before: Queue | undefined, after: Queue | undefined): boolean {
  const layout = (queue?: Queue): string =>
    [queue?.called, queue?.missed, queue?.waiting]
      .map((tickets = []) =>
        tickets.map(({ id, on_my_way_at, display_name }) => `${id} ${on_my_way_at} ${display_name}`).join(),
      )
      .join('|');
  return before !== undefined && !layout(after).startsWith(layout(before));
}

/** Until the list shows that a lost Call next went through, tapping it again is the same request. */
function readyToSend(command: Command, { failure, queue }: Context): Command {
  const nextInLine = command.name === 'call_next' ? queue?.waiting[0]?.id : undefined;
  const lostCall = nextInLine && failure?.command.nextInLine === nextInLine ? failure.command : undefined;
  const { args, ...rest } = lostCall ?? command;
  return { nextInLine, ...rest, args: { request_id: newRequestId(), ...args } } as Command;
}

export const consoleMachine = setup({
  types: { context: {} as Context, events: {} as Event, input: {} as { branchId: string } },
  actors: { connection },
  actions: {
    learn: assign(({ event }) => (event.type === 'read' ? { confirmed: event.queue, problem: undefined } : {})),
    draw: enqueueActions(({ context: { confirmed, underWay, failure, queue: before }, enqueue }) => {
      const queue = confirmed && underWay.filter((command) => command !== failure?.command).reduce(foresee, confirmed);
      enqueue.assign({ queue });
      if (movesRows(before, queue)) enqueue.raise({ type: 'rowsMoved' });
    }),
  },
}).createMachine({
  context: ({ input }) => ({ branchId: input.branchId, underWay: [] }),
  invoke: { id: 'connection', src: 'connection', input: ({ context }) => context },
  initial: 'loading',
  on: {
    read: { target: '.live', actions: ['learn', 'draw'] },
    readFailed: [
      {
        guard: ({ event }) => isConnectionProblem(event.code),
        target: '.offline',
        actions: assign({ problem: ({ event }) => event.code }),
      },
      // Someone who has lost access keeps no guest's name on screen.
      { target: '.refused', actions: [assign({ problem: ({ event }) => event.code, confirmed: undefined }), 'draw'] },
    ],
    refresh: { actions: sendTo('connection', { type: 'refresh' }) },
    handled: { actions: assign({ lastHandled: ({ event }) => event.ticket }) },
    commandFailed: { actions: [assign({ failure: ({ event }) => event }), 'draw'] },
    commandSettled: {
      actions: [
        assign({ underWay: ({ context, event }) => context.underWay.filter((command) => command !== event.command) }),
        'draw',
      ],
    },
    dismiss: { actions: assign({ failure: undefined }) },
  },
  states: {
    loading: {},
    live: {
      initial: 'steady',
      on: {
        read: { actions: ['learn', 'draw'] },
        rowsMoved: '.moved',
        act: {
          guard: ({ context, event }) => !commandOn(subjectOf(event.command), context.underWay),
          actions: enqueueActions(({ context, event, enqueue }) => {
            const { failure, underWay } = context;
            const command = readyToSend(event.command, context);
            // What may not have happened to another guest stays on show.
            const stillMatters =
              failure && isConnectionProblem(failure.code) && subjectOf(failure.command) !== subjectOf(command);
            enqueue.assign({ underWay: [...underWay, command], failure: stillMatters ? failure : undefined });
            enqueue.sendTo('connection', { type: 'run', command });
            enqueue('draw');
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
