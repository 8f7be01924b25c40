import { useLingui } from '@lingui/react/macro';
import { Megaphone, UserPlus } from 'lucide';
import { type ReactElement, useContext } from 'react';
import { Button } from '../../ui/button';
import { Row } from '../../ui/stack';
import { useTwoColumns } from '../../ui/theme';
import { CommandButton, ConsoleActor } from './command-button';
import { LastHandled, Trouble } from './console-notices';
import { OpenSheetContext } from './open-sheet';
import type { Queue } from './read-queue';

const height = 72;

/** Notices grow upwards from it, so Call next never moves. */
export function ConsoleFooter({ queue, wasJustUncovered }: { queue: Queue; wasJustUncovered: boolean }): ReactElement {
  const { t } = useLingui();
  const isLive = ConsoleActor.useSelector((state) => state.matches('live'));
  const openSheet = useContext(OpenSheetContext);
  const branchId = queue.branch.id;

  return (
    <>
      <Trouble queue={queue} />
      <LastHandled held={wasJustUncovered} />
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
          onPress={() => openSheet('walkIn')}
          style={{ minWidth: height, minHeight: height, paddingHorizontal: 24 }}
        />
      </Row>
    </>
  );
}
