import { useLingui } from '@lingui/react/macro';
import { CalendarClock, Copy, Infinity as Always } from 'lucide';
import { type ReactElement, useState } from 'react';
import type { Hours } from '../../api/contract';
import { useFormat, weekdays } from '../../i18n/use-format';
import { isAllDay } from '../../i18n/use-hours-words';
import { Button } from '../../ui/button';
import { Segmented } from '../../ui/choices';
import { Column } from '../../ui/stack';
import { Text } from '../../ui/text';
import type { FieldBinding } from '../../ui/use-request-form';
import { DayTimes, isUnreadable, usualDay } from './day-times';

function everyDay(times: string[]): Hours {
  return Object.fromEntries(weekdays.map((weekday) => [weekday, times]));
}

export const alwaysOpen = everyDay(['00:00', '00:00']);

export function HoursField({ value: hours, onChangeText: onChange, error }: FieldBinding<Hours>): ReactElement {
  const { t } = useLingui();
  const { weekday: dayName } = useFormat();
  const [chosenMode, setMode] = useState<string>();
  const mode = chosenMode ?? (weekdays.every((day) => isAllDay(hours[day])) ? 'always' : 'set');
  // Kept, so that a look at "Always open" does not lose a week of typing.
  const [setAside, putAside] = useState(() => everyDay(usualDay));
  const openDays = weekdays.filter((weekday) => hours[weekday]?.length);
  const wrongDay = openDays.find((weekday) => hours[weekday]?.some(isUnreadable)) ?? openDays[0];
  const firstTimes = hours[openDays[0] ?? 'sun'] ?? [];

  const day = dayName(openDays[0] ?? 'sun');

  function changeMode(next: string): void {
    if (next === 'always') putAside(hours);
    onChange(next === 'always' ? alwaysOpen : setAside);
    setMode(next);
  }

  return (
    <Column gap="sm">
      <Text variant="label">{t`Opening hours`}</Text>
      <Segmented
        label={t`Opening hours`}
        value={mode}
        onChange={changeMode}
        options={[
          { value: 'always', label: t`Always open`, icon: Always },
          { value: 'set', label: t`Set hours`, icon: CalendarClock },
        ]}
      />
      {mode === 'set' &&
        weekdays.map((weekday) => (
          <DayTimes
            key={weekday}
            day={dayName(weekday)}
            times={hours[weekday] ?? []}
            error={weekday === wrongDay ? error : undefined}
            onChange={(times) => onChange({ ...hours, [weekday]: times })}
          />
        ))}
      {openDays.some((weekday) => String(hours[weekday]) !== String(firstTimes)) && (
        <Button
          kind="quiet"
          icon={Copy}
          label={t`Use ${day}’s hours for every open day`}
          onPress={() => onChange(Object.fromEntries(openDays.map((weekday) => [weekday, firstTimes])))}
        />
      )}
    </Column>
  );
}
