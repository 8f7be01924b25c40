import { useLingui } from '@lingui/react/macro';
import { CalendarClock, Copy, Infinity as Always } from 'lucide';
import { type ReactElement, useState } from 'react';
import type { Hours } from '../../api/contract';
import { inDigitsOf } from '../../i18n/digits';
import { useFormat, weekdays } from '../../i18n/use-format';
import { Button } from '../../ui/button';
import { Checkbox, Segmented } from '../../ui/choices';
import { FieldError, Input } from '../../ui/field';
import { Column, Row } from '../../ui/stack';
import { Text } from '../../ui/text';
import type { FieldBinding } from '../../ui/use-request-form';

const usualDay = ['09:00', '17:00'];

function everyDay(times: string[]): Hours {
  return Object.fromEntries(weekdays.map((weekday) => [weekday, times]));
}

export const alwaysOpen = everyDay(['00:00', '00:00']);

/** "9:30" as 930, and NaN for what the server would refuse. */
function clockValue(typed = ''): number {
  const [, hour, minutes = '00'] =
    /^(\d\d?)(?:[:.٫]?([0-5]\d))?$/.exec(inDigitsOf('en', typed).replace(/\s/g, '')) ?? [];
  const value = Number(`${hour}${minutes}`);
  return value <= 2400 ? value : NaN;
}

/** "5:00" typed for five in the afternoon must not pass unnoticed. */
function closesNextDay([opens, closes]: string[]): boolean {
  return clockValue(closes) > 0 && clockValue(closes) <= clockValue(opens);
}

interface DayProps {
  day: string;
  times: string[];
  /** Set when the week was refused and this day has a time that cannot be read. */
  error: string | undefined;
  onChange: (times: string[]) => void;
}

function DayHours({ day, times, error, onChange }: DayProps): ReactElement {
  const { t } = useLingui();
  const periodStarts = times.flatMap((_, index) => (index % 2 === 0 ? index : []));

  const timeInput = (index: number, label: string): ReactElement => (
    <Input
      label={label}
      isNumber
      isWrong={Boolean(error) && Number.isNaN(clockValue(times[index]))}
      value={times[index]}
      onChangeText={(typed) => onChange(times.map((time, at) => (at === index ? typed : time)))}
      keyboardType="numbers-and-punctuation"
      selectTextOnFocus
      style={{ textAlign: 'center', minHeight: 48, paddingHorizontal: 0 }}
    />
  );

  return (
    <Row style={{ alignItems: 'flex-start' }}>
      <Checkbox
        label={day}
        checked={times.length > 0}
        onChange={(isOpen) => onChange(isOpen ? usualDay : [])}
        style={{ width: '42%', minWidth: 118 }}
      />
      <Column fill gap="xs" style={{ alignSelf: 'center' }}>
        {times.length === 0 && <Text ink="muted" centred>{t`Closed`}</Text>}
        {periodStarts.map((start) => (
          <Column key={start}>
            <Row gap="xs">
              {timeInput(start, t`${day} opens`)}
              <Text ink="muted">–</Text>
              {timeInput(start + 1, t`${day} closes`)}
            </Row>
            {closesNextDay(times.slice(start)) && (
              <Text variant="caption" ink="warning" centred>{t`Closes the next day`}</Text>
            )}
          </Column>
        ))}
        {error && <FieldError>{error}</FieldError>}
      </Column>
    </Row>
  );
}

export function HoursField({ value: hours, onChangeText: onChange, error }: FieldBinding<Hours>): ReactElement {
  const { t } = useLingui();
  const { weekday: dayName } = useFormat();
  const [chosenMode, setMode] = useState<string>();
  const mode =
    chosenMode ?? (weekdays.every((day) => String(hours[day]) === String(alwaysOpen[day])) ? 'always' : 'set');
  // Kept, so that a look at "Always open" does not lose a week of typing.
  const [setAside, putAside] = useState(() => everyDay(usualDay));
  const openDays = weekdays.filter((weekday) => hours[weekday]?.length);
  const wrongDay =
    openDays.find((weekday) => hours[weekday]?.some((time) => Number.isNaN(clockValue(time)))) ?? openDays[0];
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
          <DayHours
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
