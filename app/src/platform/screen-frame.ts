import { useEffect } from 'react';
import { StatusBar } from 'react-native';

export { SafeAreaProvider, useSafeAreaInsets } from 'react-native-safe-area-context';

/** Fits what the system draws around a screen to that screen, until it goes. */
export function useScreenFrame(_title: string, _ground: string, isDark: boolean): void {
  useEffect(() => {
    const entry = StatusBar.pushStackEntry({ barStyle: isDark ? 'light-content' : 'dark-content' });
    return () => StatusBar.popStackEntry(entry);
  }, [isDark]);
}
