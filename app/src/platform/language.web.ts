export function deviceLanguages(): readonly string[] {
  return navigator.languages;
}

export function applyLanguage(language: string, direction: 'ltr' | 'rtl'): void {
  document.documentElement.lang = language;
  document.documentElement.dir = direction;
}

export function directionProps(direction: 'ltr' | 'rtl'): object {
  return { style: { flex: 1 }, dir: direction };
}

/** Follows the page's direction, so that a Latin name lines up with the Arabic around it. */
export const alignStart = { textAlign: 'start' };
