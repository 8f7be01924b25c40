import { useLingui } from '@lingui/react/macro';
import { Check } from 'lucide';
import { type ReactElement, useState } from 'react';
import type { Branch } from '../../api/contract';
import { rpc } from '../../api/rpc';
import { Announcement } from '../../ui/announcement';
import { Button } from '../../ui/button';
import { Field } from '../../ui/field';
import { RefusalNotice } from '../../ui/notice';
import { Card } from '../../ui/stack';
import { Text } from '../../ui/text';
import { useRequestForm } from '../../ui/use-request-form';
import { branchFieldOf, BranchFields } from './branch-fields';
import { UnsavedChanges } from './unsaved-changes';
import { useKeepBranch } from './use-branches';

type Count = 'service_minutes' | 'grace_minutes' | 'busy_threshold';

export function BranchSettingsForm({ branch }: { branch: Branch }): ReactElement {
  const { t } = useLingui();
  const keepBranch = useKeepBranch();
  // Only these are sent, so that a save never undoes what someone else changed.
  const [edits, setEdits] = useState<Record<string, unknown>>({});
  const [hasSaved, setHasSaved] = useState(false);
  const hasEdits = Object.keys(edits).length > 0;
  const isSaved = hasSaved && !hasEdits;

  const form = useRequestForm({
    defaults: {
      name_en: branch.name_en ?? '',
      name_ar: branch.name_ar ?? '',
      hours: branch.hours,
      timezone: branch.timezone,
      service_minutes: String(branch.service_minutes),
      grace_minutes: String(branch.grace_minutes),
      busy_threshold: String(branch.busy_threshold),
    },
    fieldOf: {
      ...branchFieldOf,
      invalid_service_minutes: 'service_minutes',
      invalid_grace_minutes: 'grace_minutes',
      invalid_busy_threshold: 'busy_threshold',
    },
    onChange: (values, name) => setEdits((earlier) => ({ ...earlier, [name]: values[name] })),
    send: async (_values, request_id) => {
      keepBranch(await rpc('update_branch', { branch_id: branch.id, changes: edits, request_id }));
      // What was typed during the save is still unsaved.
      setEdits((latest) => Object.fromEntries(Object.entries(latest).filter(([name, value]) => value !== edits[name])));
      setHasSaved(true);
    },
  });

  function countField(name: Count, label: string, hint: string): ReactElement {
    return <Field {...form.field(name)} isNumber label={label} hint={hint} inputMode="numeric" />;
  }

  return (
    <Card>
      <Text variant="heading" headingLevel={2}>{t`Settings`}</Text>
      <BranchFields field={form.field} />
      {countField(
        'service_minutes',
        t`Minutes per guest`,
        t`Sets the estimated wait until five guests have been served.`,
      )}
      {countField('grace_minutes', t`Minutes to arrive`, t`A called guest who takes longer becomes a no-show.`)}
      {countField('busy_threshold', t`Busy level`, t`With this many waiting, guests see “Busy”.`)}
      <RefusalNotice code={form.problem} />
      <Button
        kind="secondary"
        icon={isSaved ? Check : undefined}
        label={isSaved ? t`Saved` : t`Save changes`}
        busy={form.busy}
        onPress={form.submit}
      />
      <Announcement>{isSaved ? t`Saved` : ''}</Announcement>
      <UnsavedChanges exist={hasEdits} onSave={form.submit} />
    </Card>
  );
}
