import { useLingui } from '@lingui/react/macro';
import { RotateCw, WifiOff } from 'lucide';
import type { ReactNode } from 'react';
import { useFormat } from '../i18n/use-format';
import { Notice } from './notice';
import { useMinutesSince } from './use-clock';

/** Live data is checked twice a minute, so anything a minute old says so, even before a request has failed. */
export function useStaleness(updatedAt: number, offline: boolean): string | undefined {
  const { t } = useLingui();
  const minutes = useMinutesSince(updatedAt, Date.now);
  const age = useFormat().duration(minutes);

  if (!offline) return minutes > 0 ? t`Updated ${age} ago.` : undefined;
  return minutes > 0 ? t`No connection. Updated ${age} ago.` : t`No connection. Updated just now.`;
}

export function StaleNotice({ updatedAt, offline }: { updatedAt: number; offline: boolean }): ReactNode {
  const staleness = useStaleness(updatedAt, offline);
  return (
    staleness && (
      <Notice tone={offline ? 'warning' : 'muted'} icon={offline ? WifiOff : RotateCw}>
        {staleness}
      </Notice>
    )
  );
}
