import { useLingui } from '@lingui/react/macro';
import { MonitorSmartphone } from 'lucide';
import type { ReactElement } from 'react';
import type { Branch } from '../../api/contract';
import { joinPath } from '../../api/links';
import { StatusBadge } from '../../ui/badge';
import { Notice } from '../../ui/notice';
import { QrCode } from '../../ui/qr-code';
import { Card } from '../../ui/stack';
import { Text } from '../../ui/text';
import { VenueTitle } from '../../ui/venue-title';

const thisComputer = /^https?:\/\/(localhost|[^/]*\.localhost|127(\.\d+){3}|\[::1\])(:|$)/;

export function JoinCodeCard({ branch, publicUrl }: { branch: Branch; publicUrl: string }): ReactElement {
  const { t } = useLingui();
  const link = publicUrl + joinPath(branch.join_code);

  return (
    <>
      {thisComputer.test(publicUrl) && (
        <Notice tone="warning" icon={MonitorSmartphone} command="npm start -- --host 0.0.0.0">
          {t`This code points at localhost, so a phone can’t open it. To let phones on your Wi-Fi in, start the server with:`}
        </Notice>
      )}
      <Card centred>
        <VenueTitle venue={branch} centred headingLevel={2} />
        <StatusBadge status={branch.status} />
        <QrCode text={link} label={t`QR code for joining the line`} />
        <Text variant="heading" centred>{t`Scan to take your place`}</Text>
        <Text variant="caption" ink="muted" centred selectable>
          {link}
        </Text>
      </Card>
    </>
  );
}
