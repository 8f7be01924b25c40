import { assign, enqueueActions, fromCallback, sendTo, setup } from 'xstate';
import type { RpcArgs } from '../../api/contract';
import { channel, keepFresh } from '../../api/keep-fresh';
import { codeOf, isConnectionProblem } from '../../api/refusal';
import { newRequestId } from '../../api/request-id';
import { rpc } from '../../api/rpc';
import { doubleTapMs } from '../../ui/use-double-tap-guard';
import { type Queue, readQueue } from './read-queue';

type CommandName =
  | 'call_next'
  | 'call_ticket'
  | 'call_again'
  | 'mark_arrived'
  | 'skip_ticket'
  | 'close_ticket'
  | 'bring_back'
  | 'set_queue_state';

export type Command = { [Name in CommandName]: { name: Name; args: RpcArgs<Name> } }[CommandName];

interface Context {
  branchId: string;
  queue?: Queue;
  /** Why the last read failed. */
  problem?: string;
  underWay: Command[];
  failure?: { command: Command; code: string };
}

type Event =
  | { type: 'read'; queue: Queue }
  | { type: 'readFailed'; code: string }
  | { type: 'refresh' }
  | { type: 'act'; command: Command }
  | { type: 'commandFailed'; command: Command; code: string }
  | { type: 'commandSettled'; command: Command }
  | { type: 'dismiss' };

type Request = { type: 'refresh' } | { type: 'run'; command: Command };

/** Keeps the queue fresh, and runs commands against it. */
const connection = fromCallback<Request, { branchId: string }>(({ input: { branchId }, sendBack, receive }) => {
  const report: (event: Event) => void = sendBack;
  let queue: Queue | undefined;

  const { refresh, stop } = keepFresh({
    subscriptions: [channel('staff', branchId, ({ version }) => version > (queue?.version ?? -1) && void refresh())],
    read: () => readQueue(branchId, queue),
    onRead: (read) => report({ type: 'read', queue: (queue = read) }),
    onFailure: (code) => report({ type: 'readFailed', code }),
  });

  async function run(command: Command): Promise<void> {
    // However quick the reply, the next row slides under the finger.
    const pause = new Promise((resolve) => setTimeout(resolve, doubleTapMs));
    try {
      const reply = await rpc(command.name, command.args);
      // Its buttons stay held until the list shows what it did.
      if (!reply || !queue || reply.version > queue.version) await refresh();
    } catch (error) {
      report({ type: 'commandFailed', command, code: codeOf(error) });
      void refresh();
    }
    await pause;
    report({ type: 'commandSettled', command });
  }

  receive((request) => void (request.type === 'run' ? run(request.command) : refresh()));
  return stop;
});

/** Tapping again what may already have happened is the same request, so that it cannot happen twice. */
function withRequestId(command: Command, { failure }: Context): Command {
  const sameness = ({ name, args }: Command): string => JSON.stringify([name, { ...args, request_id: undefined }]);
  const isRetry = failure && isConnectionProblem(failure.code) && sameness(failure.command) === sameness(command);
  return isRetry ? failure.command : ({ ...command, args: { ...command.args, request_id: newRequestId() } } as Command);
}

export const consoleMachine = setup({
  types: { context: {} as Context, events: {} as Event, input: {} as { branchId: string } },
  actors: { connection },
}).createMachine({
  context: ({ input }) => ({ branchId: input.branchId, underWay: [] }),
  invoke: { id: 'connection', src: 'connection', input: ({ context }) => context },
  initial: 'loading',
  on: {
    read: { target: '.live', actions: assign({ queue: ({ event }) => event.queue, problem: undefined }) },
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
    commandFailed: { actions: assign({ failure: ({ event: { command, code } }) => ({ command, code }) }) },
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
      on: {
        act: {
          guard: ({ context, event }) => !context.underWay.some(({ name }) => name === event.command.name),
          actions: enqueueActions(({ context, event, enqueue }) => {
            const command = withRequestId(event.command, context);
            enqueue.assign({ underWay: [...context.underWay, command], failure: undefined });
            enqueue.sendTo('connection', { type: 'run', command });
          }),
        },
      },
    },
    offline: {},
    refused: {},
  },
});
