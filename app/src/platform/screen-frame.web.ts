import { useEffect } from 'react';

export { Fragment as SafeAreaProvider } from 'react';

/** A browser keeps its pages clear of notches. */
export function useSafeAreaInsets(): Record<'top' | 'bottom' | 'left' | 'right', number> {
  return { top: 0, bottom: 0, left: 0, right: 0 };
}

export function useScreenFrame(title: string, ground: string): void {
  useEffect(() => {
    const beneath = document.title;
    document.title = title;
    return () => void (document.title = beneath);
  }, [title]);

  // Phones tint their own bars with it.
  useEffect(() => void (document.documentElement.style.backgroundColor = ground), [ground]);
}
