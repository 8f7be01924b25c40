import { plural } from '@lingui/core/macro';
import { useLingui } from '@lingui/react/macro';
import type { Locale, VenueHeading } from '../api/contract';
import { inDigitsOf } from './digits';
import { directionOf, formatTags } from './locale';

export interface Format {
  locale: Locale;
  direction: 'ltr' | 'rtl';
  digits: (value: number | string) => string;
  /** Such as "1 h 20 min". In Arabic it is in the case that follows "about" or "since". */
  duration: (totalMinutes: number) => string;
  weekdayAndTime: (moment: string, timeZone: string) => string;
  venueName: (venue: VenueHeading) => string;
}

/** Stops a name's own direction from reordering the sentence around it. */
export function isolate(name: string): string {
  return `\u2068${name}\u2069`;
}

export function useFormat(): Format {
  const { t, i18n } = useLingui();
  const locale = i18n.locale as Locale;

  function duration(totalMinutes: number): string {
    const [hours, minutes] = [Math.floor(totalMinutes / 60), totalMinutes % 60];
    const hoursPart = t`${plural(hours, { other: '# h' })}`;
    const minutesPart = t`${plural(minutes, { other: '# min' })}`;
    if (hours === 0) return minutesPart;
    return minutes === 0 ? hoursPart : t`${hoursPart} ${minutesPart}`;
  }

  return {
    locale,
    direction: directionOf(locale),
    digits: (value) => inDigitsOf(locale, value),
    duration,
    weekdayAndTime: (moment, timeZone) =>
      inDigitsOf(
        locale,
        new Date(moment).toLocaleString(formatTags[locale], {
          weekday: 'long',
          hour: 'numeric',
          minute: '2-digit',
          timeZone,
        }),
      ),
    venueName: ({ name_en, name_ar }) => (locale === 'ar' ? (name_ar ?? name_en) : (name_en ?? name_ar)) ?? '',
  };
}
