import { useLingui } from '@lingui/react/macro';
import { EllipsisVertical, Megaphone, SkipForward, Trash } from 'lucide';
import { type ReactElement, useState } from 'react';
import type { ListedTicket } from '../../api/contract';
import { Button } from '../../ui/button';
import { Sheet } from '../../ui/sheet';
import { CommandButton } from './command-button';
import { useTicketLabel } from './ticket-summary';

/** The rarer things to do with a ticket, a tap further away. */
export function MoreActions({ ticket }: { ticket: ListedTicket }): ReactElement {
  const { t } = useLingui();
  const [isOpen, setOpen] = useState(false);
  const guest = useTicketLabel()(ticket);
  const args = { ticket_id: ticket.id };
  const close = (): void => setOpen(false);

  return (
    <>
      <Button
        kind="quiet"
        iconOnly
        icon={EllipsisVertical}
        label={t`More for ${guest}`}
        onPress={() => setOpen(true)}
        style={{ marginHorizontal: -6 }}
      />
      {isOpen && (
        <Sheet title={guest} onClose={close}>
          {ticket.state === 'called' && (
            <>
              <CommandButton
                kind="secondary"
                icon={Megaphone}
                label={t`Call again`}
                command={{ name: 'call_again', args }}
                onSent={close}
              />
              <CommandButton
                kind="plain"
                icon={SkipForward}
                label={t`Skip: three places back`}
                command={{ name: 'skip_ticket', args }}
                onSent={close}
              />
            </>
          )}
          <CommandButton
            kind="danger"
            icon={Trash}
            label={t`Remove from the line`}
            command={{ name: 'close_ticket', args: { ...args, outcome: 'removed' } }}
            onSent={close}
          />
        </Sheet>
      )}
    </>
  );
}
