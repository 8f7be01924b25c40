import { useLingui } from '@lingui/react/macro';
import { Megaphone, UserPlus, WifiOff, X } from 'lucide';
import { type ReactElement, type ReactNode, useState } from 'react';
import { isConnectionProblem } from '../../api/refusal';
import { Button } from '../../ui/button';
import { Notice, RefusalNotice } from '../../ui/notice';
import { Row } from '../../ui/stack';
import { useTwoColumns } from '../../ui/theme';
import { useDoubleTapGuard } from '../../ui/use-double-tap-guard';
import { CommandButton, ConsoleActor } from './command-button';
import type { Queue } from './read-queue';
import { WalkInSheet } from './walk-in-sheet';

const height = 72;

function Trouble(): ReactNode {
  const { t } = useLingui();
  const actor = ConsoleActor.useActorRef();
  const isOffline = ConsoleActor.useSelector((state) => state.matches('offline'));
  const failure = ConsoleActor.useSelector(({ context }) => context.failure);

  if (isOffline)
    return <Notice tone="warning" icon={WifiOff}>{t`No connection. Actions are off until it’s back.`}</Notice>;
  if (!failure) return null;
  const action = isConnectionProblem(failure.code) ? (
    <CommandButton kind="plain" label={t`Try again`} command={failure.command} />
  ) : (
    <Button kind="quiet" iconOnly icon={X} label={t`Close`} onPress={() => actor.send({ type: 'dismiss' })} />
  );
  return <RefusalNotice code={failure.code} action={action} />;
}

/** Notices grow upwards from it, so Call next never moves. */
export function ConsoleFooter({ queue }: { queue: Queue }): ReactElement {
  const { t } = useLingui();
  const actor = ConsoleActor.useActorRef();
  const isLive = ConsoleActor.useSelector((state) => state.matches('live'));
  const isCalling = ConsoleActor.useSelector(({ context }) =>
    context.underWay.some(({ name }) => name === 'call_next'),
  );
  const [isAdding, setAdding] = useState(false);
  const wasJustUncovered = useDoubleTapGuard(isAdding);
  const branchId = queue.branch.id;

  return (
    <>
      <Trouble />
      <Row>
        <CommandButton
          large
          icon={Megaphone}
          label={t`Call next`}
          disabled={queue.waiting.length === 0}
          held={wasJustUncovered}
          busy={isCalling}
          command={{ name: 'call_next', args: { branch_id: branchId } }}
          style={{ flex: 1, minHeight: height }}
        />
        <Button
          kind="secondary"
          icon={UserPlus}
          iconOnly={!useTwoColumns()}
          label={t`Add walk-in`}
          disabled={!isLive}
          onPress={() => setAdding(true)}
          style={{ minWidth: height, minHeight: height, paddingHorizontal: 24 }}
        />
      </Row>
      {isAdding && (
        <WalkInSheet
          branchId={branchId}
          onAdded={() => actor.send({ type: 'refresh' })}
          onClose={() => setAdding(false)}
        />
      )}
    </>
  );
}
