import { Accuracy, getCurrentPositionAsync, requestForegroundPermissionsAsync } from 'expo-location';

/** Asks for permission if need be. Rejects when the device cannot or may not say. */
export async function whereAmI(): Promise<{ latitude: number; longitude: number }> {
  await requestForegroundPermissionsAsync();
  return (await getCurrentPositionAsync({ accuracy: Accuracy.High })).coords;
}
