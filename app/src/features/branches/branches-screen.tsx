import { plural } from '@lingui/core/macro';
import { useLingui } from '@lingui/react/macro';
import type { ReactElement } from 'react';
import { codeOf } from '../../api/refusal';
import { useFormat } from '../../i18n/use-format';
import { StatusBadge } from '../../ui/badge';
import { Failed, Loading } from '../../ui/message';
import { PressableCard } from '../../ui/pressable-card';
import { Screen } from '../../ui/screen';
import { Row } from '../../ui/stack';
import { Text } from '../../ui/text';
import { BusinessSetupScreen } from './business-setup-screen';
import { SignedInAs } from './signed-in-as';
import { useBranches } from './use-branches';

interface Props {
  onBranch: (branchId: string) => void;
  onCreated: (branchId: string) => void;
}

/** The branch picker. Someone with no branch yet sets up their business here. */
export function BranchesScreen({ onBranch, onCreated }: Props): ReactElement {
  const { t } = useLingui();
  const { venueName } = useFormat();
  const { data: branches, error, refetch } = useBranches();

  if (!branches)
    return <Screen>{error ? <Failed code={codeOf(error)} onRetry={() => void refetch()} /> : <Loading />}</Screen>;
  if (branches.length === 0) return <BusinessSetupScreen onCreated={onCreated} />;
  return (
    <Screen title={t`Branches`}>
      {branches.map(({ waiting, ...branch }) => (
        <PressableCard key={branch.id} onPress={() => onBranch(branch.id)}>
          <Text variant="heading">{venueName(branch)}</Text>
          <Row wrap>
            <StatusBadge status={branch.status} />
            <Text ink="muted">{t`${plural(waiting, { 0: 'Nobody waiting', other: '# waiting' })}`}</Text>
          </Row>
        </PressableCard>
      ))}
      <SignedInAs />
    </Screen>
  );
}
