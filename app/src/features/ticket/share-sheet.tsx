import { useLingui } from '@lingui/react/macro';
import { Check, Copy, Share2 } from 'lucide';
import { type ReactElement, useState } from 'react';
import { ticketPath } from '../../api/links';
import { copy, share } from '../../platform/device';
import { serverOrigin } from '../../platform/server-origin';
import { Button } from '../../ui/button';
import { QrCode } from '../../ui/qr-code';
import { Sheet } from '../../ui/sheet';
import { Column } from '../../ui/stack';
import { Text } from '../../ui/text';

export function ShareSheet({ secret, onClose }: { secret: string; onClose: () => void }): ReactElement {
  const { t } = useLingui();
  const [isCopied, setCopied] = useState(false);
  const link = serverOrigin() + ticketPath(secret);

  function copyLink(): void {
    copy?.(link);
    setCopied(true);
  }

  return (
    <Sheet title={t`Share this ticket`} onClose={onClose}>
      <Column style={{ width: 190, alignSelf: 'center' }}>
        <QrCode text={link} label={t`QR code of this ticket’s link`} />
      </Column>
      <Text ink="muted">{t`Its link opens it on any other phone. Whoever has the link can see your place, and give it up.`}</Text>
      {share && <Button icon={Share2} label={t`Send the link`} onPress={() => share?.(link)} />}
      {copy && (
        <Button
          kind="secondary"
          icon={isCopied ? Check : Copy}
          label={isCopied ? t`Copied` : t`Copy the link`}
          onPress={copyLink}
        />
      )}
    </Sheet>
  );
}
