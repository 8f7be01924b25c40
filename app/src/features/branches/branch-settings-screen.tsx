import { useLingui } from '@lingui/react/macro';
import { ListOrdered } from 'lucide';
import type { ReactElement } from 'react';
import { codeOf } from '../../api/refusal';
import { useConfig } from '../../api/use-config';
import { Button } from '../../ui/button';
import { Failed, Loading } from '../../ui/message';
import { Screen } from '../../ui/screen';
import { Column } from '../../ui/stack';
import { useTwoColumns } from '../../ui/theme';
import { BranchSettingsForm } from './branch-settings-form';
import { DeleteBusiness } from './delete-business';
import { JoinCodeCard } from './join-code-card';
import { useBranches } from './use-branches';

interface Props {
  branchId: string;
  onConsole: () => void;
  onDeleted: () => void;
}

/** Staff see the code. Owners have the settings too. */
export function BranchSettingsScreen({ branchId, onConsole, onDeleted }: Props): ReactElement {
  const { t } = useLingui();
  const { data: config } = useConfig();
  const { data: branches, error, refetch, isFetching } = useBranches();
  const branch = branches?.find(({ id }) => id === branchId);
  const sideBySide = useTwoColumns() && branch?.role === 'owner';

  if (!branch || !config) {
    return (
      <Screen>
        {isFetching ? (
          <Loading />
        ) : (
          <Failed code={error ? codeOf(error) : 'not_allowed'} onRetry={() => void refetch()} />
        )}
      </Screen>
    );
  }
  return (
    <Screen
      title={t`Branch settings`}
      wide={sideBySide}
      footer={<Button large icon={ListOrdered} label={t`Open the console`} onPress={onConsole} />}
    >
      <Column gap="lg" style={sideBySide && { flexDirection: 'row', alignItems: 'flex-start' }}>
        <Column gap="lg" fill={sideBySide}>
          <JoinCodeCard branch={branch} publicUrl={config.publicUrl} />
        </Column>
        <Column gap="xxl" fill={sideBySide}>
          {branch.role === 'owner' && <BranchSettingsForm branch={branch} />}
          {branch.owns_business && <DeleteBusiness branch={branch} onDeleted={onDeleted} />}
        </Column>
      </Column>
    </Screen>
  );
}
