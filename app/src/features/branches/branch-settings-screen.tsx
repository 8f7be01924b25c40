import { useLingui } from '@lingui/react/macro';
import { Check, ListOrdered } from 'lucide';
import type { ReactElement } from 'react';
import { useConfig } from '../../api/use-config';
import { Announcement } from '../../ui/announcement';
import { Button } from '../../ui/button';
import { RefusalNotice } from '../../ui/notice';
import { Screen } from '../../ui/screen';
import { Column, Row } from '../../ui/stack';
import { useTwoColumns } from '../../ui/theme';
import { PosterCard } from '../poster/poster-card';
import { Archived, BranchActions } from './branch-actions';
import { BranchTabs, type PartProps } from './branch-frame';
import { SettingsFields, useSettingsForm } from './branch-settings-form';
import { UnsavedChanges } from './unsaved-changes';

interface Props extends PartProps {
  onConsole: () => void;
  onDeleted: () => void;
}

/** Staff see the poster. Owners have the settings too. */
export function BranchSettingsScreen({ branch, onPart, onConsole, onDeleted }: Props): ReactElement {
  const { t } = useLingui();
  const publicUrl = useConfig().data?.publicUrl;
  const form = useSettingsForm(branch);
  const isOwner = branch.role === 'owner';
  const sideBySide = useTwoColumns() && isOwner;
  const { hasEdits, isSaved } = form;

  const footer = (
    <>
      <RefusalNotice code={form.problem} />
      <Row wrap>
        {!branch.archived && (
          <Button
            kind="secondary"
            icon={hasEdits || isSaved ? undefined : ListOrdered}
            label={t`Open the console`}
            onPress={onConsole}
            style={{ flexGrow: 1 }}
          />
        )}
        {(hasEdits || isSaved) && (
          <Button
            kind={isSaved ? 'quiet' : 'primary'}
            icon={isSaved ? Check : undefined}
            label={isSaved ? t`Saved` : t`Save changes`}
            busy={form.busy}
            onPress={() => hasEdits && form.submit()}
            style={{ flexGrow: 1 }}
          />
        )}
      </Row>
    </>
  );

  return (
    <Screen title={t`Branch settings`} wide={sideBySide} footer={footer}>
      {isOwner && <BranchTabs part="BranchSettings" onPart={onPart} />}
      <Column gap="xl" style={sideBySide && { flexDirection: 'row', alignItems: 'flex-start' }}>
        <Column gap="lg" fill={sideBySide}>
          {branch.archived ? (
            <Archived branch={branch} />
          ) : (
            publicUrl && <PosterCard branch={branch} publicUrl={publicUrl} />
          )}
        </Column>
        {isOwner && (
          <Column gap="xl" fill={sideBySide}>
            <SettingsFields branch={branch} form={form} />
            <BranchActions branch={branch} onDeleted={onDeleted} />
          </Column>
        )}
      </Column>
      <Announcement>{isSaved ? t`Saved` : ''}</Announcement>
      <UnsavedChanges exist={hasEdits} onSave={form.submit} />
    </Screen>
  );
}
