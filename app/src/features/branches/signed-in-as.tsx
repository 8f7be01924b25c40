import { useLingui } from '@lingui/react/macro';
import { type ReactElement, useState } from 'react';
import { useAccount } from '../../api/account-context';
import { signOut } from '../../api/auth';
import { codeOf } from '../../api/refusal';
import { Button } from '../../ui/button';
import { RefusalNotice } from '../../ui/notice';
import { Column, Row } from '../../ui/stack';
import { Text } from '../../ui/text';

export function SignedInAs(): ReactElement {
  const { t } = useLingui();
  const [refusal, setRefusal] = useState<string>();
  return (
    <Column gap="sm" style={{ marginTop: 'auto' }}>
      <RefusalNotice code={refusal} />
      <Row>
        <Text variant="caption" ink="muted" numberOfLines={1} style={{ flex: 1 }}>
          {useAccount().email}
        </Text>
        <Button
          kind="quiet"
          label={t`Sign out`}
          onPress={() => void signOut().catch((error: unknown) => setRefusal(codeOf(error)))}
        />
      </Row>
    </Column>
  );
}
