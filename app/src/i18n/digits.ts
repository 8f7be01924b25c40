import type { Locale } from '../api/contract';

/** Writes a number, a time or a countdown in a language's digits, whichever it came in. */
export function inDigitsOf(locale: Locale, value: number | string): string {
  const zero = locale === 'ar' ? 0x660 : 0x30;
  return String(value).replace(/[0-9٠-٩۰-۹]/g, (digit) => String.fromCharCode(zero + (digit.charCodeAt(0) % 16)));
}

/** NaN unless a whole number was typed. */
export function typedWholeNumber(typed: string): number {
  return Number(
    /^\+?\d+$/.exec(
      inDigitsOf(
        'en',
        typed
          .normalize('NFKC')
          .replace(/[\u061c\u200e\u200f]/g, '')
          .trim(),
      ),
    ) ?? NaN,
  );
}
