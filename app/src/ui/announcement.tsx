import { type ReactElement, useEffect } from 'react';
import { AccessibilityInfo } from 'react-native';
import { Text } from './text';

/** Unseen. Screen readers speak it whenever it changes: a browser's by the role, and a phone's by the call. */
export function Announcement({ children }: { children: string }): ReactElement {
  useEffect(() => AccessibilityInfo.announceForAccessibility(children), [children]);
  return (
    <Text role="status" style={{ position: 'absolute', width: 1, height: 1, overflow: 'hidden', opacity: 0 }}>
      {children}
    </Text>
  );
}
