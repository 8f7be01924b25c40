import { useLingui } from '@lingui/react/macro';
import type { SpecialHours } from '../api/contract';
import { useFormat } from './use-format';

export const isAllDay = (times: string[] = []): boolean => String(times) === '00:00,00:00';

interface HoursWords {
  /** One line for each of a day's periods. */
  periods: (times?: string[]) => string[];
  dates: (special: SpecialHours) => string;
}

export function useHoursWords(): HoursWords {
  const { t } = useLingui();
  const { clockTime, day } = useFormat();

  return {
    periods(times = []) {
      if (times.length === 0) return [t`Closed`];
      if (isAllDay(times)) return [t`Open 24 hours`];
      return times.flatMap((opens, at) => (at % 2 ? [] : `${clockTime(opens)} – ${clockTime(times[at + 1] ?? '')}`));
    },
    dates: ({ from, to }) => (from === to ? day(from, true) : `${day(from)} – ${day(to, true)}`),
  };
}
