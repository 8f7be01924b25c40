import { useLingui } from '@lingui/react/macro';
import type { ReactElement } from 'react';
import type { Venue, Weekday } from '../../api/contract';
import { isolate, useFormat, weekdays } from '../../i18n/use-format';
import { Section } from '../../ui/list';
import { Card, Column, Row } from '../../ui/stack';
import { Text } from '../../ui/text';

const isAllDay = (times: string[] = []): boolean => String(times) === '00:00,00:00';

export function OpeningHours({ venue: { hours, timezone }, today }: { venue: Venue; today?: Weekday }): ReactElement {
  const { t } = useLingui();
  const { clockTime, weekday } = useFormat();
  const zone = isolate(timezone.replaceAll('_', ' '));

  function periods(times: string[] = []): string[] {
    if (times.length === 0) return [t`Closed`];
    if (isAllDay(times)) return [t`Open 24 hours`];
    return times.flatMap((opens, at) => (at % 2 ? [] : `${clockTime(opens)} – ${clockTime(times[at + 1] ?? '')}`));
  }

  return (
    <Section title={t`Opening hours`}>
      {weekdays.every((day) => isAllDay(hours[day])) ? (
        <Card>
          <Text>{t`Open 24 hours, every day`}</Text>
        </Card>
      ) : (
        <Card gap="sm">
          {weekdays.map((day) => {
            const look = day === today ? ({ variant: 'label', ink: 'accent' } as const) : {};
            return (
              <Row key={day} accessible wrap style={{ justifyContent: 'space-between', alignItems: 'flex-start' }}>
                <Text {...look}>{weekday(day)}</Text>
                <Column style={{ alignItems: 'flex-end' }}>
                  {periods(hours[day]).map((period) => (
                    <Text key={period} {...look}>
                      {period}
                    </Text>
                  ))}
                </Column>
              </Row>
            );
          })}
          {Intl.DateTimeFormat().resolvedOptions().timeZone !== timezone && (
            <Text variant="caption" ink="muted">{t`In the venue’s time zone, ${zone}.`}</Text>
          )}
        </Card>
      )}
    </Section>
  );
}
