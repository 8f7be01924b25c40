import { useLingui } from '@lingui/react/macro';
import { Megaphone, UserPlus } from 'lucide';
import { type ReactElement, useState } from 'react';
import { Button } from '../../ui/button';
import { Row } from '../../ui/stack';
import { useTwoColumns } from '../../ui/theme';
import { useDoubleTapGuard } from '../../ui/use-double-tap-guard';
import { CommandButton, ConsoleActor } from './command-button';
import { LastCalled, Trouble } from './console-notices';
import type { Queue } from './read-queue';
import { WalkInSheet } from './walk-in-sheet';

const height = 72;

/** Notices grow upwards from it, so Call next never moves. */
export function ConsoleFooter({ queue }: { queue: Queue }): ReactElement {
  const { t } = useLingui();
  const actor = ConsoleActor.useActorRef();
  const isLive = ConsoleActor.useSelector((state) => state.matches('live'));
  const [isAdding, setAdding] = useState(false);
  const wasJustUncovered = useDoubleTapGuard(isAdding);
  const branchId = queue.branch.id;

  return (
    <>
      <Trouble queue={queue} />
      <LastCalled queue={queue} />
      <Row>
        <CommandButton
          large
          icon={Megaphone}
          label={t`Call next`}
          disabled={queue.waiting.length === 0}
          held={wasJustUncovered}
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
