import { useLingui } from '@lingui/react/macro';
import { UserMinus } from 'lucide';
import { type ReactElement, useState } from 'react';
import type { RpcReply } from '../../api/contract';
import { newRequestId } from '../../api/request-id';
import { rpc } from '../../api/rpc';
import { Button } from '../../ui/button';
import { RefusalNotice } from '../../ui/notice';
import { Sheet } from '../../ui/sheet';
import { useRequest } from '../../ui/use-request';
import { RoleChoice } from './role-choice';

export type Member = RpcReply<'list_staff'>['members'][number];

interface Props {
  branchId: string;
  member: Member;
  onChanged: () => Promise<unknown>;
  onClose: () => void;
}

export function MemberSheet({ branchId, member, onChanged, onClose }: Props): ReactElement {
  const { t } = useLingui();
  const [role, setRole] = useState(member.role);
  const [removalId] = useState(newRequestId);
  const args = { branch_id: branchId, user_id: member.user_id };
  const saving = useRequest(() =>
    rpc('set_staff_role', { ...args, role })
      .then(onChanged)
      .then(onClose),
  );
  const removing = useRequest(() =>
    rpc('remove_staff', { ...args, request_id: removalId })
      .then(onChanged)
      .then(onClose),
  );

  return (
    <Sheet title={member.email} onClose={onClose}>
      <RoleChoice role={role} onChange={setRole} />
      <RefusalNotice code={saving.problem ?? removing.problem} />
      <Button label={t`Save changes`} disabled={role === member.role} busy={saving.busy} onPress={saving.send} />
      <Button
        kind="danger"
        icon={UserMinus}
        label={t`Remove from this branch`}
        busy={removing.busy}
        onPress={removing.send}
      />
    </Sheet>
  );
}
