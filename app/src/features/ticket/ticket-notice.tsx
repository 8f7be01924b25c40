import { useLingui } from '@lingui/react/macro';
import { BellRing, Clock, WifiOff } from 'lucide';
import type { ReactElement } from 'react';
import type { Ticket } from '../../api/contract';
import { useFormat } from '../../i18n/use-format';
import { Notice } from '../../ui/notice';
import { Text } from '../../ui/text';
import { useMinutesSince } from '../../ui/use-clock';

export function OfflineNotice({ updatedAt }: { updatedAt: number }): ReactElement {
  const { t } = useLingui();
  const minutes = useMinutesSince(updatedAt, Date.now);
  const age = useFormat().duration(minutes);
  return (
    <Notice tone="warning" icon={WifiOff}>
      {minutes === 0 ? t`No connection. Updated just now.` : t`No connection. Updated ${age} ago.`}
    </Notice>
  );
}

/** The one thing most worth saying under a waiting ticket. */
export function WaitingNotice({ ticket }: { ticket: Ticket }): ReactElement {
  const { t } = useLingui();

  if (ticket.venue.queue_state === 'closed' || !ticket.venue.in_hours) {
    return <Notice tone="warning" icon={Clock}>{t`Queue closed; staff will still serve those waiting.`}</Notice>;
  }
  if (ticket.position !== null && ticket.position <= ticket.alert_at_ahead) {
    return (
      <Notice tone="accent" icon={BellRing}>
        {ticket.position === 1 ? t`You’re next. Keep this screen open.` : t`Almost your turn. Keep this screen open.`}
      </Notice>
    );
  }
  return <Text ink="muted" centred>{t`Wait anywhere. Keep this screen open to see when you’re called.`}</Text>;
}
