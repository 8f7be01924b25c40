import { setStatusBarStyle } from 'expo-status-bar';
import { useEffect } from 'react';

export { SafeAreaProvider, useSafeAreaInsets } from 'react-native-safe-area-context';

/** Fits what the system draws around a screen to that screen. */
export function useScreenFrame(_title: string, _ground: string, isDark: boolean): void {
  useEffect(() => setStatusBarStyle(isDark ? 'light' : 'dark'), [isDark]);
}
