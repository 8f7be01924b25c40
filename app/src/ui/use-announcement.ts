import { useContext, useEffect } from 'react';
import { AccessibilityInfo } from 'react-native';
import { IsShowingContext } from './is-showing';

/** A phone's screen reader speaks the text whenever it changes. A browser's goes by the element's role instead. */
export function useAnnouncement(text: string | false): void {
  const isShowing = useContext(IsShowingContext);
  useEffect(() => {
    if (text && isShowing) AccessibilityInfo.announceForAccessibility(text);
  }, [text, isShowing]);
}
