import { useLingui } from '@lingui/react/macro';
import { CircleAlert, RotateCw, Undo2, WifiOff, X } from 'lucide';
import { type ReactNode, useEffect, useState } from 'react';
import type { Ticket } from '../../api/contract';
import { isConnectionProblem } from '../../api/refusal';
import { useRefusalSentence } from '../../i18n/refusals';
import { useTicketLabel } from '../../i18n/use-ticket-label';
import { Button } from '../../ui/button';
import { Notice } from '../../ui/notice';
import { Row } from '../../ui/stack';
import { Text } from '../../ui/text';
import { useAnnouncement } from '../../ui/use-announcement';
import { CommandButton, ConsoleActor } from './command-button';
import { ticketOf } from './commands';
import type { Queue } from './read-queue';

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

const undoOfferMs = 15_000;

/** Who to call out for, since their card may be off the screen. After an ending, the way to take it back. */
export function LastHandled({ queue }: { queue: Queue }): ReactNode {
  const { t } = useLingui();
  const labelOf = useTicketLabel();
  const ticket = ConsoleActor.useSelector(({ context }) => context.lastHandled);
  const [lapsed, setLapsed] = useState<Ticket>();
  useEffect(() => {
    const timer = setTimeout(() => setLapsed(ticket), undoOfferMs);
    return () => clearTimeout(timer);
  }, [ticket]);

  const guest = ticket ? labelOf(ticket) : '';
  const endings: Partial<Record<Ticket['state'], string>> = {
    served: t`Served: ${guest}`,
    no_show: t`No-show: ${guest}`,
    removed: t`Removed: ${guest}`,
  };
  const ending = ticket && ticket !== lapsed && endings[ticket.state];
  const words = ending || (queue.called.some(({ id }) => id === ticket?.id) && t`You called: ${guest}`);
  useAnnouncement(words);

  return (
    <Row>
      <Text
        role="status"
        variant="label"
        ink={ending ? 'muted' : 'accent'}
        centred={!ending}
        numberOfLines={1}
        style={{ flex: 1 }}
      >
        {words}
      </Text>
      {ending && (
        <CommandButton
          kind="quiet"
          icon={Undo2}
          label={t`Undo`}
          command={{ name: 'bring_back', args: { ticket_id: ticket.id } }}
        />
      )}
    </Row>
  );
}
