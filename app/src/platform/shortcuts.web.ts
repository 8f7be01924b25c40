import { useHotkeys } from 'react-hotkeys-hook';

export const hasShortcuts = matchMedia('(hover: hover) and (pointer: fine)').matches;

export function useShortcuts(actions: Record<string, () => void>, enabled: boolean): void {
  useHotkeys(Object.keys(actions), (_event, { hotkey }) => actions[hotkey]?.(), {
    enabled,
    preventDefault: true,
    enableOnFormTags: ['radio'],
    ignoreEventWhen: ({ repeat }) => repeat || document.querySelector('[aria-modal=true]') !== null,
  });
}
