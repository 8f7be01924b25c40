import type { Messages } from '@lingui/core';
import type { Locale } from '../api/contract';

export async function loadCatalogue(locale: Locale): Promise<Messages> {
  return (await (locale === 'ar' ? import('./locales/ar') : import('./locales/en'))).messages;
}
