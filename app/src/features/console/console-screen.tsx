import { useLingui } from '@lingui/react/macro';
import { QrCode } from 'lucide';
import type { ReactElement } from 'react';
import { ScrollView } from 'react-native';
import { useFormat } from '../../i18n/use-format';
import { Button } from '../../ui/button';
import { Failed, Loading } from '../../ui/message';
import { Screen } from '../../ui/screen';
import { Column, Row } from '../../ui/stack';
import { useTwoColumns } from '../../ui/theme';
import { CalledList } from './called-list';
import { ConsoleActor } from './command-button';
import { ConsoleFooter } from './console-footer';
import { MissedStrip } from './missed-strip';
import { QueueStateControl } from './queue-state-control';
import { WaitingList } from './waiting-list';

function Console({ onSettings }: { onSettings: () => void }): ReactElement {
  const { t } = useLingui();
  const { venueName } = useFormat();
  const twoColumns = useTwoColumns();
  const actor = ConsoleActor.useActorRef();
  const queue = ConsoleActor.useSelector(({ context }) => context.queue);
  const problem = ConsoleActor.useSelector(({ context }) => context.problem);

  if (!queue)
    return (
      <Screen>
        {problem ? <Failed code={problem} onRetry={() => actor.send({ type: 'refresh' })} /> : <Loading />}
      </Screen>
    );

  const atTheCounter = (
    <Column gap="lg">
      <CalledList queue={queue} />
      <MissedStrip queue={queue} />
    </Column>
  );

  return (
    <Screen
      wide
      fixed
      title={venueName(queue.branch)}
      actions={
        <Button kind="quiet" iconOnly={!twoColumns} icon={QrCode} label={t`Code and settings`} onPress={onSettings} />
      }
      footer={<ConsoleFooter queue={queue} />}
    >
      <QueueStateControl branch={queue.branch} />
      {twoColumns ? (
        <Row fill gap="xl" style={{ alignItems: 'stretch' }}>
          <WaitingList queue={queue} />
          <ScrollView style={{ flex: 1 }}>{atTheCounter}</ScrollView>
        </Row>
      ) : (
        <WaitingList queue={queue} above={atTheCounter} />
      )}
    </Screen>
  );
}

export function ConsoleScreen({ branchId, onSettings }: { branchId: string; onSettings: () => void }): ReactElement {
  return (
    <ConsoleActor.Provider options={{ input: { branchId } }}>
      <Console onSettings={onSettings} />
    </ConsoleActor.Provider>
  );
}
