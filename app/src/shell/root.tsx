import { i18n } from '@lingui/core';
import { I18nProvider } from '@lingui/react';
import type { ReactElement, ReactNode } from 'react';
import { useColorScheme, View } from 'react-native';
import { useFormat } from '../i18n/use-format';
import { directionProps } from '../platform/language';
import { SafeAreaProvider } from '../platform/screen-frame';
import { PaletteContext } from '../ui/theme';
import { palettes } from '../ui/tokens';

function Directed({ children }: { children: ReactNode }): ReactElement {
  return <View {...directionProps(useFormat().direction)}>{children}</View>;
}

/** What every screen stands on, in the app and on the guest pages. It draws nothing until a language is active. */
export function Root({ children }: { children: ReactNode }): ReactElement {
  return (
    <SafeAreaProvider>
      <I18nProvider i18n={i18n}>
        <PaletteContext.Provider value={useColorScheme() === 'dark' ? palettes.dark : palettes.light}>
          <Directed>{children}</Directed>
        </PaletteContext.Provider>
      </I18nProvider>
    </SafeAreaProvider>
  );
}
