import { useLingui } from '@lingui/react/macro';
import { CircleCheck, DoorOpen, Moon, TicketX, TimerOff } from 'lucide';
import type { ComponentProps, ReactElement } from 'react';
import type { Ticket } from '../../api/contract';
import { isolate, useFormat } from '../../i18n/use-format';
import { Message } from '../../ui/message';
import { Text } from '../../ui/text';

export function TicketEnding({ ticket }: { ticket: Ticket }): ReactElement {
  const { t } = useLingui();
  const { digits, venueName } = useFormat();
  const [number, venue] = [digits(ticket.number), isolate(venueName(ticket.venue))];
  const scanAgain = t`To join again, scan the venue’s code.`;

  function ending(): ComponentProps<typeof Message> {
    if (ticket.state === 'served')
      return { icon: CircleCheck, title: t`Thanks for your visit`, detail: t`You’ve been served.` };
    if (ticket.state === 'left')
      return { icon: DoorOpen, tone: 'muted', title: t`You’ve left the line`, detail: scanAgain };
    if (ticket.state === 'no_show') {
      const detail = t`Show this screen to the staff. They can bring you back for up to an hour.`;
      return { icon: TimerOff, tone: 'warning', title: t`You missed your turn`, detail };
    }
    if (ticket.close_reason === 'day_ended')
      return { icon: Moon, tone: 'muted', title: t`Your ticket has expired`, detail: scanAgain };
    const detail = t`If that’s a mistake, show this screen to the staff.`;
    return { icon: TicketX, tone: 'warning', title: t`The staff removed your ticket`, detail };
  }

  return (
    <Message {...ending()}>
      <Text variant="label" centred>{t`Number ${number} at ${venue}`}</Text>
    </Message>
  );
}
