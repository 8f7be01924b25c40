import { useLingui } from '@lingui/react/macro';
import { type ReactElement, useState } from 'react';
import { newRequestId } from '../api/request-id';
import { Button } from './button';
import { RefusalNotice } from './notice';
import { Sheet } from './sheet';
import { Text } from './text';
import { useRequest } from './use-request';

interface Props {
  title: string;
  /** What will follow. */
  children: string;
  confirmLabel: string;
  /** Trying again gives it the same id. */
  onConfirm: (requestId: string) => Promise<unknown>;
  onClose: () => void;
}

/** Asks before a request that is hard to take back, and stays open if that fails. */
export function ConfirmSheet({ title, children, confirmLabel, onConfirm, onClose }: Props): ReactElement {
  const { t } = useLingui();
  const [requestId] = useState(newRequestId);
  const { send, busy, problem } = useRequest(() => onConfirm(requestId).then(onClose));

  return (
    <Sheet title={title} onClose={onClose}>
      <Text ink="muted">{children}</Text>
      <RefusalNotice code={problem} />
      <Button kind="plain" label={t`Cancel`} held={busy} onPress={onClose} />
      <Button kind="danger" label={confirmLabel} busy={busy} onPress={send} />
    </Sheet>
  );
}
