import { useLingui } from '@lingui/react/macro';
import { Minus, Plus } from 'lucide';
import type { ReactElement } from 'react';
import { plainText } from '../../i18n/digits';
import { Button } from '../../ui/button';
import { Checkbox } from '../../ui/choices';
import { FieldError, Input } from '../../ui/field';
import { Column, Row } from '../../ui/stack';
import { Text } from '../../ui/text';

export const usualDay = ['09:00', '17:00'];
const mostPeriods = 4;

/** "9:30" as 930, and NaN for what the server would refuse. */
function clockValue(typed = ''): number {
  const [, hour, minutes = '00'] = /^(\d\d?)(?:[:.٫]?([0-5]\d))?$/.exec(plainText(typed).replace(/\s/g, '')) ?? [];
  const value = Number(`${hour}${minutes}`);
  return value <= 2400 ? value : NaN;
}

export const isUnreadable = (time: string | undefined): boolean => Number.isNaN(clockValue(time));

/** "5:00" typed for five in the afternoon must not pass unnoticed. */
function closesNextDay([opens, closes]: string[]): boolean {
  return clockValue(closes) > 0 && clockValue(closes) <= clockValue(opens);
}

interface Props {
  day: string;
  times: string[];
  /** Set when the hours were refused and this day is why. */
  error: string | undefined;
  onChange: (times: string[]) => void;
}

/** Whether one day is open, and its periods. */
export function DayTimes({ day, times, error, onChange }: Props): ReactElement {
  const { t } = useLingui();
  const periodStarts = times.flatMap((_, index) => (index % 2 === 0 ? index : []));

  const timeInput = (index: number, label: string): ReactElement => (
    <Input
      label={label}
      isNumber
      isWrong={Boolean(error) && isUnreadable(times[index])}
      value={times[index]}
      onChangeText={(typed) => onChange(times.map((time, at) => (at === index ? typed : time)))}
      keyboardType="numbers-and-punctuation"
      selectTextOnFocus
      style={{ textAlign: 'center', minHeight: 48, paddingHorizontal: 0 }}
    />
  );

  function addOrRemove(start: number): ReactElement {
    const without = (): string[] => times.filter((_, at) => at < start || at > start + 1);
    if (start > 0)
      return (
        <Button
          kind="quiet"
          iconOnly
          icon={Minus}
          label={t`Remove this period from ${day}`}
          onPress={() => onChange(without())}
        />
      );
    return (
      <Button
        kind="quiet"
        iconOnly
        icon={Plus}
        label={t`Add a period to ${day}`}
        disabled={periodStarts.length >= mostPeriods}
        onPress={() => onChange([...times, '', ''])}
      />
    );
  }

  return (
    <Row wrap style={{ alignItems: 'flex-start', gap: 0 }}>
      <Checkbox
        label={day}
        checked={times.length > 0}
        onChange={(isOpen) => onChange(isOpen ? usualDay : [])}
        style={{ width: 122 }}
      />
      <Column gap="xs" style={{ flexGrow: 1, flexBasis: times.length > 0 ? 172 : 0, alignSelf: 'center' }}>
        {times.length === 0 && <Text ink="muted" centred>{t`Closed`}</Text>}
        {periodStarts.map((start) => (
          <Column key={start}>
            <Row style={{ gap: 2, marginEnd: -8 }}>
              {timeInput(start, start === 0 ? t`${day} opens` : t`${day} opens again`)}
              <Text ink="muted">–</Text>
              {timeInput(start + 1, start === 0 ? t`${day} closes` : t`${day} closes again`)}
              {addOrRemove(start)}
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
