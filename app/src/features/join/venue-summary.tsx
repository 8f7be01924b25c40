import { useLingui } from '@lingui/react/macro';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import type { Venue } from '../../api/contract';
import { useFormat } from '../../i18n/use-format';
import { StatusBadge } from '../../ui/badge';
import { Card, Column, Row } from '../../ui/stack';
import { Text } from '../../ui/text';
import { usePalette } from '../../ui/theme';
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

export function VenueSummary({ venue }: { venue: Venue }): ReactElement {
  const { t } = useLingui();
  const { digits, duration } = useFormat();
  const { hairline } = usePalette();

  return (
    <Card>
      <Row wrap style={{ justifyContent: 'space-between' }}>
        <VenueTitle venue={venue} headingLevel={1} />
        <StatusBadge status={venue.status} />
      </Row>
      {venue.status !== 'closed' && (
        <>
          <View style={{ height: 1, backgroundColor: hairline }} />
          <Row gap="lg" style={{ alignItems: 'flex-start' }}>
            <Figure label={t`Ahead of you`} value={venue.waiting === 0 ? t`Nobody` : digits(venue.waiting)} />
            <Figure label={t`Estimated wait`} value={duration(venue.wait_minutes)} />
          </Row>
        </>
      )}
    </Card>
  );
}
