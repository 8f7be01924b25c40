import { type AudioPlayer, createAudioPlayer, setAudioModeAsync } from 'expo-audio';
import { Vibration } from 'react-native';
import notifee, { AndroidImportance, AuthorizationStatus } from 'react-native-notify-kit';
import chimeSound from '../../assets/chime.wav';
import { cached } from './cache';

export type AlertPermission = 'granted' | 'denied' | 'undecided' | 'unsupported';

export interface Alert {
  /** A later alert with the same id replaces this one. */
  id: string;
  title: string;
  body: string;
  /** What Android's settings call these alerts. */
  channelName: string;
}

/** Android reports a permission that was never asked for as refused. */
const hasAsked = cached<true>('asked-to-notify');
let player: AudioPlayer | undefined;

export async function alertPermission(): Promise<AlertPermission> {
  const { authorizationStatus } = await notifee.getNotificationSettings();
  if (authorizationStatus >= AuthorizationStatus.AUTHORIZED) return 'granted';
  return hasAsked.get() ? 'denied' : 'undecided';
}

export async function askToAlert(): Promise<void> {
  await notifee.requestPermission({ badge: false });
  hasAsked.set(true);
}

/** Only a browser holds sound back until a tap. */
export const canSound = (): boolean => true;
export const onSoundChange: (listener: () => void) => () => void = () => () => undefined;

async function chime(): Promise<void> {
  await setAudioModeAsync({ interruptionMode: 'mixWithOthers' });
  player ??= createAudioPlayer(chimeSound);
  await player.seekTo(0);
  player.play();
}

/** The console's sound for a new guest. */
export function ding(): void {
  chime().catch(() => undefined);
}

/** A notification with its sound, or where those are off, a chime of the app's own. */
export async function raiseAlert({ channelName, ...notification }: Alert): Promise<void> {
  if ((await alertPermission()) !== 'granted') {
    Vibration.vibrate([0, 200, 100, 200]);
    return chime();
  }

  const channel = { id: 'turn', name: channelName, importance: AndroidImportance.HIGH, sound: 'default' };
  await notifee.displayNotification({
    ...notification,
    ios: { sound: 'default' },
    android: {
      channelId: await notifee.createChannel(channel),
      smallIcon: 'ticket',
      lightUpScreen: true,
      pressAction: { id: 'default' },
    },
  });
}
