import { useLingui } from '@lingui/react/macro';
import { Check, CircleAlert, Footprints } from 'lucide';
import { type ReactElement, useState } from 'react';
import type { Ticket } from '../../api/contract';
import { Button } from '../../ui/button';
import { Icon } from '../../ui/icon';
import { Notice } from '../../ui/notice';
import { Sheet } from '../../ui/sheet';
import { Row } from '../../ui/stack';
import { Text } from '../../ui/text';
import type { GuestAction } from './ticket-machine';

interface Props {
  ticket: Ticket;
  offline: boolean;
  sending: GuestAction | undefined;
  failed: GuestAction | undefined;
  onAction: (action: GuestAction) => void;
}

export function TicketActions({ ticket, offline, sending, failed, onAction }: Props): ReactElement {
  const { t } = useLingui();
  const [confirming, setConfirming] = useState(false);
  const toldStaff = ticket.on_my_way_at !== null;

  function leave(): void {
    setConfirming(false);
    onAction('leave');
  }

  return (
    <>
      {failed === 'leave' && (
        <Notice tone="danger" icon={CircleAlert}>{t`You’re still in line: leaving didn’t go through.`}</Notice>
      )}
      {failed === 'onMyWay' && !toldStaff && (
        <Notice tone="danger" icon={CircleAlert}>{t`The staff weren’t told. Try again.`}</Notice>
      )}
      <Row wrap>
        {toldStaff ? (
          <Row role="status" style={{ flexGrow: 2, justifyContent: 'center' }}>
            <Icon icon={Check} ink="accent" />
            <Text variant="label" ink="accent">{t`The staff know`}</Text>
          </Row>
        ) : (
          <Button
            kind={ticket.state === 'called' ? 'primary' : 'secondary'}
            icon={Footprints}
            label={t`I'm on my way`}
            disabled={offline}
            held={sending !== undefined}
            busy={sending === 'onMyWay'}
            onPress={() => onAction('onMyWay')}
            style={{ flexGrow: 2 }}
          />
        )}
        <Button
          kind="plain"
          label={t`Leave queue`}
          disabled={offline}
          held={sending !== undefined}
          busy={sending === 'leave'}
          onPress={() => setConfirming(true)}
          style={{ flexGrow: 1 }}
        />
        {confirming && (
          <Sheet title={t`Leave the queue?`} onClose={() => setConfirming(false)}>
            <Text ink="muted">{t`You’ll lose your place. Joining again puts you at the back.`}</Text>
            <Button label={t`Keep my place`} onPress={() => setConfirming(false)} />
            <Button kind="danger" label={t`Yes, leave`} disabled={offline} onPress={leave} />
          </Sheet>
        )}
      </Row>
    </>
  );
}
