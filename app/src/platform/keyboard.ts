import type { RefObject } from 'react';
import type { View } from 'react-native';

// Phones move their own focus. These are for browsers.

export const useKeptFocus: (main: RefObject<View | null>, isShowing: boolean) => void = () => undefined;

export const choiceKeys: (choose: () => void, takesTab?: boolean) => object = () => ({});
