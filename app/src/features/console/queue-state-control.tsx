import { useLingui } from '@lingui/react/macro';
import { CircleCheck, CirclePause, CircleSlash, Clock } from 'lucide';
import type { ReactElement } from 'react';
import type { Branch, QueueState } from '../../api/contract';
import { Segmented } from '../../ui/choices';
import { Notice } from '../../ui/notice';
import { Column } from '../../ui/stack';
import { ConsoleActor } from './command-button';
import { commandOn } from './commands';

export function QueueStateControl({ branch }: { branch: Branch }): ReactElement {
  const { t } = useLingui();
  const actor = ConsoleActor.useActorRef();
  const isReady = ConsoleActor.useSelector(
    (state) => state.matches('live') && !commandOn('set_queue_state', state.context.underWay),
  );

  return (
    <Column gap="sm">
      <Segmented<QueueState>
        label={t`Queue`}
        value={branch.queue_state}
        disabled={!isReady}
        onChange={(state) =>
          actor.send({ type: 'act', command: { name: 'set_queue_state', args: { branch_id: branch.id, state } } })
        }
        options={[
          { value: 'open', label: t`Open`, icon: CircleCheck },
          { value: 'paused', label: t`Paused`, icon: CirclePause, tone: 'warning' },
          { value: 'closed', label: t`Closed`, icon: CircleSlash, tone: 'danger' },
        ]}
      />
      {!branch.in_hours && branch.queue_state === 'open' && (
        <Notice icon={Clock}>{t`Outside opening hours, so guests can’t join.`}</Notice>
      )}
    </Column>
  );
}
