import { plural } from '@lingui/core/macro';
import { useLingui } from '@lingui/react/macro';
import { Footprints } from 'lucide';
import type { ReactElement, ReactNode } from 'react';
import type { ListedTicket } from '../../api/contract';
import { isolate, useFormat } from '../../i18n/use-format';
import { Badge } from '../../ui/badge';
import { Column, Row } from '../../ui/stack';
import { Text } from '../../ui/text';
import { usePalette } from '../../ui/theme';
import { minTarget, radius, space } from '../../ui/tokens';

/** Such as "Number 12, Sam". */
export function useTicketLabel(): (ticket: ListedTicket) => string {
  const { t } = useLingui();
  const { digits } = useFormat();
  return (ticket) => {
    const [number, name] = [digits(ticket.number), ticket.display_name && isolate(ticket.display_name)];
    return name ? t`Number ${number}, ${name}` : t`Number ${number}`;
  };
}

interface Props {
  ticket: ListedTicket;
  detail?: string;
  /** Goes at the end of the row. */
  children?: ReactNode;
}

export function TicketSummary({ ticket, detail, children }: Props): ReactElement {
  const { t } = useLingui();
  const { accent, sunken } = usePalette();
  const isCalled = ticket.state === 'called';
  const partySize = ticket.party_size;
  const party = t`${plural(partySize, { one: '# person', other: '# people' })}`;
  const tile = { minWidth: minTarget, minHeight: minTarget, paddingHorizontal: space.xs, borderRadius: radius.control };
  const isOnTheWay = ticket.on_my_way_at !== null && ticket.arrived_at === null;

  return (
    <Column gap="sm">
      <Row>
        <Column centred style={[tile, { justifyContent: 'center', backgroundColor: isCalled ? accent : sunken }]}>
          <Text variant="heading" ink={isCalled ? 'onAccent' : 'ink'}>
            {useFormat().digits(ticket.number)}
          </Text>
        </Column>
        <Column fill style={{ alignItems: 'flex-start', paddingStart: space.xs }}>
          <Text variant="label">{ticket.display_name ?? t`Walk-in`}</Text>
          <Text variant="caption" ink="muted">
            {detail ? t`${party}, ${detail}` : party}
          </Text>
        </Column>
        {children}
      </Row>
      {(isOnTheWay || ticket.note) && (
        <Row wrap>
          {isOnTheWay && <Badge tone="accent" icon={Footprints}>{t`On the way`}</Badge>}
          {ticket.note && <Text variant="caption">{ticket.note}</Text>}
        </Row>
      )}
    </Column>
  );
}
