import { addNetworkStateListener } from 'expo-network';
import { AppState } from 'react-native';

/** Fires on coming back to the foreground, and when the network comes or goes. Returns the stop. */
export function onPresenceChange(listener: () => void): () => void {
  const subscriptions = [
    AppState.addEventListener('change', (state) => state === 'active' && listener()),
    addNetworkStateListener(listener),
  ];
  return () => subscriptions.forEach((subscription) => subscription.remove());
}
