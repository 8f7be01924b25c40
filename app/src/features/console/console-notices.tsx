import { useLingui } from '@lingui/react/macro';
import { CircleAlert, RotateCw, WifiOff, X } from 'lucide';
import type { ReactNode } from 'react';
import { isConnectionProblem } from '../../api/refusal';
import { useRefusalSentence } from '../../i18n/refusals';
import { Button } from '../../ui/button';
import { Notice } from '../../ui/notice';
import { Row } from '../../ui/stack';
import { Text } from '../../ui/text';
import { CommandButton, ConsoleActor } from './command-button';
import { ticketOf } from './commands';
import type { Queue } from './read-queue';
import { useTicketLabel } from './ticket-summary';

export function Trouble({ queue }: { queue: Queue }): ReactNode {
  const { t } = useLingui();
  const [labelOf, sentence] = [useTicketLabel(), useRefusalSentence()];
  const actor = ConsoleActor.useActorRef();
  const isOffline = ConsoleActor.useSelector((state) => state.matches('offline'));
  const failure = ConsoleActor.useSelector(({ context }) => context.failure);

  if (isOffline)
    return <Notice tone="warning" icon={WifiOff}>{t`No connection. Actions are off until it’s back.`}</Notice>;
  if (!failure) return null;

  const ticket = [...queue.called, ...queue.missed, ...queue.waiting].find(
    ({ id }) => id === ticketOf(failure.command),
  );
  const actions = (
    <Row gap="xs">
      {isConnectionProblem(failure.code) && (
        <CommandButton kind="plain" iconOnly icon={RotateCw} label={t`Try again`} command={failure.command} />
      )}
      <Button kind="quiet" iconOnly icon={X} label={t`Close`} onPress={() => actor.send({ type: 'dismiss' })} />
    </Row>
  );
  return (
    <Notice tone="danger" icon={CircleAlert} action={actions}>
      {ticket ? `${labelOf(ticket)}: ${sentence(failure.code)}` : sentence(failure.code)}
    </Notice>
  );
}

/** Who to call out for. Their card may be off the screen, or one among several clerks'. */
export function LastCalled({ queue }: { queue: Queue }): ReactNode {
  const { t } = useLingui();
  const labelOf = useTicketLabel();
  const lastCalledId = ConsoleActor.useSelector(({ context }) => context.lastCalledId);
  const ticket = queue.called.find(({ id }) => id === lastCalledId);
  const guest = ticket && labelOf(ticket);

  return (
    <Text role="status" variant="label" ink="accent" centred numberOfLines={1}>
      {guest && t`You called: ${guest}`}
    </Text>
  );
}
