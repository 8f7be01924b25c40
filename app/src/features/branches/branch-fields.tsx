import { useLingui } from '@lingui/react/macro';
import type { ReactElement } from 'react';
import type { Hours } from '../../api/contract';
import { Field } from '../../ui/field';
import type { RequestForm } from '../../ui/use-request-form';
import { HoursField } from './hours-field';

interface BranchValues {
  name_en: string;
  name_ar: string;
  timezone: string;
  hours: Hours;
}

export const branchFieldOf = {
  branch_name_required: 'name_en',
  invalid_timezone: 'timezone',
  invalid_hours: 'hours',
} as const;

/** What both Business setup and Branch settings ask about a branch. */
export function BranchFields({
  field,
  nameHint,
}: Pick<RequestForm<BranchValues>, 'field'> & { nameHint?: string }): ReactElement {
  const { t } = useLingui();
  return (
    <>
      <Field {...field('name_en')} label={t`Branch name in English`} style={{ textAlign: 'left' }} />
      <Field {...field('name_ar')} label={t`Branch name in Arabic`} hint={nameHint} style={{ textAlign: 'right' }} />
      <HoursField {...field('hours')} />
      <Field
        {...field('timezone')}
        label={t`Time zone`}
        hint={t`A zone or its main city, such as Asia/Riyadh or Cairo.`}
        autoCapitalize="none"
        autoCorrect={false}
      />
    </>
  );
}
