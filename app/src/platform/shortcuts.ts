export const hasShortcuts: boolean = false;

/** Single keys, by their place on the keyboard, so that they work in any layout. For browsers with a mouse. */
export const useShortcuts: (actions: Record<string, () => void>, enabled: boolean) => void = () => undefined;
