import { useLingui } from '@lingui/react/macro';
import type { ReactElement } from 'react';
import type { ListedTicket } from '../../api/contract';
import { rpc } from '../../api/rpc';
import { useFormat } from '../../i18n/use-format';
import { Button } from '../../ui/button';
import { Field } from '../../ui/field';
import { RefusalNotice } from '../../ui/notice';
import { checkPartySize, PartySizeField } from '../../ui/party-size-field';
import { Sheet } from '../../ui/sheet';
import { useRequestForm } from '../../ui/use-request-form';
import { ConsoleActor } from './command-button';

export function CorrectSheet({ ticket, onClose }: { ticket: ListedTicket; onClose: () => void }): ReactElement {
  const { t } = useLingui();
  const actor = ConsoleActor.useActorRef();
  const number = useFormat().digits(ticket.number);

  const shown = { display_name: ticket.display_name ?? '', party_size: String(ticket.party_size) };
  const form = useRequestForm({
    defaults: shown,
    check: ({ party_size }) => checkPartySize(party_size),
    fieldOf: { name_required: 'display_name', name_too_long: 'display_name', invalid_party_size: 'party_size' },
    send: async (values, request_id) => {
      // Only what was changed, so that a colleague's correction of the other field stands.
      const changes = Object.fromEntries(
        Object.entries(values).filter(([name, value]) => value !== shown[name as keyof typeof shown]),
      );
      await rpc('correct_ticket', { ticket_id: ticket.id, changes, request_id });
      actor.send({ type: 'refresh' });
      onClose();
    },
  });

  return (
    <Sheet title={t`Correct number ${number}`} onClose={onClose}>
      <Field {...form.field('display_name')} label={t`Name`} autoComplete="off" autoCapitalize="words" />
      <PartySizeField {...form.field('party_size')} />
      <RefusalNotice code={form.problem} />
      <Button large label={t`Save changes`} busy={form.busy} onPress={form.submit} />
    </Sheet>
  );
}
