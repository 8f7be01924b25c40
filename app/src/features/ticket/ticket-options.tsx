import { useLingui } from '@lingui/react/macro';
import { Bell, Share2, Store } from 'lucide';
import { type ReactElement, useState } from 'react';
import { ActivityIndicator } from 'react-native';
import type { Ticket } from '../../api/contract';
import { useFormat } from '../../i18n/use-format';
import { List, ListRow } from '../../ui/list';
import { usePalette } from '../../ui/theme';
import { AlertSheet } from './alert-sheet';
import { ShareSheet } from './share-sheet';

interface Props {
  secret: string;
  ticket: Ticket;
  offline: boolean;
  /** True while another change is on its way. */
  busy: boolean;
  onAlertAt: (position: number) => void;
  onVenue: () => void;
}

export function TicketOptions({ secret, ticket, offline, busy, onAlertAt, onVenue }: Props): ReactElement {
  const { t } = useLingui();
  const [sheet, setSheet] = useState<'alert' | 'share'>();
  const position = useFormat().digits(ticket.alert_at_ahead);
  const { accent } = usePalette();
  const close = (): void => setSheet(undefined);

  function choose(chosen: number): void {
    close();
    if (chosen !== ticket.alert_at_ahead) onAlertAt(chosen);
  }

  return (
    <>
      <List>
        <ListRow
          icon={Bell}
          label={t`Alert me when I’m number ${position} in line`}
          disabled={offline}
          onPress={() => busy || setSheet('alert')}
        >
          {busy && <ActivityIndicator aria-hidden color={accent} />}
        </ListRow>
        <ListRow icon={Share2} label={t`Share this ticket`} onPress={() => setSheet('share')} />
        <ListRow icon={Store} label={t`Venue details`} onPress={onVenue} />
      </List>
      {sheet === 'alert' && <AlertSheet position={ticket.alert_at_ahead} onChoose={choose} onClose={close} />}
      {sheet === 'share' && <ShareSheet secret={secret} onClose={close} />}
    </>
  );
}
