import { useLingui } from '@lingui/react/macro';
import type { ReactElement } from 'react';
import { rpc } from '../../api/rpc';
import { Button } from '../../ui/button';
import { Field } from '../../ui/field';
import { RefusalNotice } from '../../ui/notice';
import { Screen } from '../../ui/screen';
import { Card } from '../../ui/stack';
import { Text } from '../../ui/text';
import { useRequestForm } from '../../ui/use-request-form';
import { branchFieldOf, BranchFields } from './branch-fields';
import { alwaysOpen } from './hours-field';
import { SignedInAs } from './signed-in-as';
import { useKeepBranch } from './use-branches';

export function BusinessSetupScreen({ onCreated }: { onCreated: (branchId: string) => void }): ReactElement {
  const { t } = useLingui();
  const keepBranch = useKeepBranch();

  const form = useRequestForm({
    creates: true,
    defaults: {
      name: '',
      name_en: '',
      name_ar: '',
      hours: alwaysOpen,
      timezone: Intl.DateTimeFormat().resolvedOptions().timeZone,
    },
    check: ({ name }) => (name.trim() ? undefined : 'business_name_required'),
    fieldOf: { ...branchFieldOf, business_name_required: 'name', business_name_too_long: 'name' },
    send: async ({ name, name_en, name_ar, ...settings }, request_id) => {
      const names = (name_en + name_ar).trim() ? { name_en, name_ar } : {};
      const branch = await rpc('create_business', { name, branch: { ...names, ...settings }, request_id });
      keepBranch(branch);
      onCreated(branch.id);
    },
  });

  const footer = (
    <>
      <RefusalNotice code={form.problem} />
      <Button large label={t`Create business`} busy={form.busy} onPress={form.submit} />
    </>
  );

  return (
    <Screen title={t`New business`} footer={footer}>
      <Text ink="muted">{t`A name is all it takes to get your QR code. The rest can change later.`}</Text>
      <Field
        {...form.field('name')}
        label={t`Business name`}
        autoComplete="organization"
        autoCapitalize="words"
        autoFocus
      />
      <Card>
        <Text variant="heading" headingLevel={2}>{t`First branch`}</Text>
        <BranchFields field={form.field} nameHint={t`Leave both empty to use the business’s name.`} />
      </Card>
      <Text
        variant="caption"
        ink="muted"
      >{t`Invited to work somewhere? Sign in with the address that was invited.`}</Text>
      <SignedInAs />
    </Screen>
  );
}
