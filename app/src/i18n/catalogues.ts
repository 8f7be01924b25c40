import type { Messages } from '@lingui/core';
import type { Locale } from '../api/contract';
import { messages as ar } from './locales/ar';
import { messages as en } from './locales/en';

export function loadCatalogue(locale: Locale): Promise<Messages> {
  return Promise.resolve({ en, ar }[locale]);
}
