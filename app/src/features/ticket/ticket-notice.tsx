import { useLingui } from '@lingui/react/macro';
import { BellOff, BellRing, Clock, Volume2 } from 'lucide';
import { type ReactElement, useSyncExternalStore } from 'react';
import type { Ticket } from '../../api/contract';
import { canSound, onSoundChange } from '../../platform/alerts';
import { Button } from '../../ui/button';
import { Notice } from '../../ui/notice';
import { Text } from '../../ui/text';
import { isAlmostDue } from './alert-guest';
import { askForAlerts, useAlertPermission } from './use-alert-permission';

/** The one thing most worth saying under a waiting ticket. */
function Advice({ ticket }: { ticket: Ticket }): ReactElement {
  const { t } = useLingui();
  const permission = useAlertPermission();

  if (ticket.venue.queue_state === 'closed' || !ticket.venue.in_hours) {
    return <Notice tone="warning" icon={Clock}>{t`Queue closed; staff will still serve those waiting.`}</Notice>;
  }
  if (isAlmostDue(ticket)) {
    return (
      <Notice tone="accent" icon={BellRing}>
        {ticket.position === 1 ? t`You’re next. Keep this screen open.` : t`Almost your turn. Keep this screen open.`}
      </Notice>
    );
  }
  if (permission === 'denied') {
    return (
      <Notice
        tone="warning"
        icon={BellOff}
      >{t`Notifications are off. Keep this screen open, with the sound on.`}</Notice>
    );
  }
  return <Text ink="muted" centred>{t`Wait anywhere. Keep this screen open to see when you’re called.`}</Text>;
}

export function WaitingNotice({ ticket }: { ticket: Ticket }): ReactElement {
  const { t } = useLingui();
  const isUndecided = useAlertPermission() === 'undecided';
  const hasSound = useSyncExternalStore(onSoundChange, canSound);

  return (
    <>
      {/* Any tap turns the sound on, so this one has nothing more to do. */}
      {!hasSound && <Button icon={Volume2} label={t`Tap to turn on the sound`} onPress={() => undefined} />}
      <Advice ticket={ticket} />
      {hasSound && isUndecided && (
        <Button kind="secondary" icon={BellRing} label={t`Turn on notifications`} onPress={askForAlerts} />
      )}
    </>
  );
}
