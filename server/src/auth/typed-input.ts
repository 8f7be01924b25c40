import * as v from 'valibot';

/** Western digits, and none of the spaces and direction marks that keyboards and pasting add. */
function plain(typed: string): string {
  return typed
    .normalize('NFKC')
    .replace(/[\s\p{Cf}]/gu, '')
    .replace(/[٠-٩۰-۹]/g, (digit) => String(digit.charCodeAt(0) % 16));
}

export const emailAddress = v.pipe(
  v.string(),
  v.maxLength(254),
  // A space inside an address is a slip that could send the code to a stranger.
  v.check((typed) => !/\w\s+\w/.test(typed), 'must be email addresses with no spaces inside'),
  v.transform((typed) => plain(typed).toLowerCase()),
  v.rfcEmail('must be email addresses'),
  v.regex(/@.+\./, 'must be email addresses'),
);

export const emailCode = v.pipe(
  v.string(),
  v.maxLength(100),
  v.transform((typed) => plain(typed).replaceAll('-', '')),
);
