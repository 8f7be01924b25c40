import { useLingui } from '@lingui/react/macro';
import { Clock } from 'lucide';
import type { ReactElement, ReactNode } from 'react';
import type { Venue } from '../../api/contract';
import { useRefusalSentence } from '../../i18n/refusals';
import { useFormat } from '../../i18n/use-format';
import { StatusBadge } from '../../ui/badge';
import { Rule } from '../../ui/list';
import { Notice } from '../../ui/notice';
import { Card, Column, Row } from '../../ui/stack';
import { Text } from '../../ui/text';
import { VenueTitle } from '../../ui/venue-title';

function Figure({ label, value }: { label: string; value: string }): ReactElement {
  return (
    <Column
      accessible
      role="group"
      aria-label={label}
      accessibilityValue={{ text: value }}
      style={{ flexGrow: 1, flexShrink: 1 }}
    >
      <Text variant="caption" ink="muted">
        {label}
      </Text>
      <Text variant="title">{value}</Text>
    </Column>
  );
}

/** `lengthLabel` says what the line's length means to this reader. */
export function VenueSummary({ venue, lengthLabel }: { venue: Venue; lengthLabel: string }): ReactElement {
  const { t } = useLingui();
  const { digits, duration } = useFormat();

  return (
    <Card>
      <Row wrap style={{ justifyContent: 'space-between' }}>
        <VenueTitle venue={venue} headingLevel={1} />
        <StatusBadge status={venue.status} />
      </Row>
      {venue.status !== 'closed' && (
        <>
          <Rule />
          <Row gap="lg" style={{ alignItems: 'flex-start' }}>
            <Figure label={lengthLabel} value={venue.waiting === 0 ? t`Nobody` : digits(venue.waiting)} />
            <Figure label={t`Estimated wait`} value={duration(venue.wait_minutes)} />
          </Row>
        </>
      )}
    </Card>
  );
}

/** Why a guest cannot join, if they cannot. `hasCode` is true for one who scanned the venue's code. */
export function joinRefusal(venue: Venue, hasCode: boolean): string | undefined {
  return venue.join_refusal ?? (hasCode || venue.remote_join ? undefined : 'remote_join_off');
}

export function WhyNotNow({ venue, refusal }: { venue: Venue; refusal: string | undefined }): ReactNode {
  const { t } = useLingui();
  const { weekdayAndTime, localDateAndTime } = useFormat();
  const sentence = useRefusalSentence();
  if (!refusal) return null;

  const isThisWeek = Date.parse(venue.opens_at ?? '') - Date.parse(venue.server_time) < 6 * 86_400_000;
  const opening = venue.opens_at_local && (isThisWeek ? weekdayAndTime : localDateAndTime)(venue.opens_at_local);
  if (refusal === 'remote_join_off') return <Notice>{sentence(refusal)}</Notice>;
  return (
    <Notice tone="warning" icon={Clock}>
      {opening ? t`The queue is closed. It opens ${opening}.` : sentence(refusal)}
    </Notice>
  );
}
