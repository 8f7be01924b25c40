import { i18n } from '@lingui/core';
import type { Locale } from '../api/contract';
import { cached } from '../platform/cache';
import { applyLanguage, deviceLanguages } from '../platform/language';
import { loadCatalogue } from './catalogues';

/** Unset follows the device. */
const chosenLocale = cached<Locale>('locale');

/** Plain `ar` gives Western digits on some systems and Arabic-Indic ones on others. */
export const formatTags: Record<Locale, string> = { en: 'en', ar: 'ar-u-nu-arab' };

export function directionOf(locale: Locale): 'ltr' | 'rtl' {
  return locale === 'ar' ? 'rtl' : 'ltr';
}

function deviceLocale(): Locale {
  const languages = deviceLanguages().map((tag) => tag.split('-')[0]);
  return languages.find((language) => language === 'en' || language === 'ar') ?? 'en';
}

async function activate(locale: Locale): Promise<void> {
  const messages = await loadCatalogue(locale);
  applyLanguage(locale, directionOf(locale));
  i18n.loadAndActivate({ locale, locales: [formatTags[locale]], messages });
}

export function startLocale(): Promise<void> {
  return activate(chosenLocale.get() ?? deviceLocale());
}

export function chooseLocale(locale: Locale): Promise<void> {
  chosenLocale.set(locale);
  return activate(locale);
}
