import { setAudioModeAsync, setIsAudioActiveAsync } from 'expo-audio';
import { Platform } from 'react-native';

/** Our sound stops other apps', and ignores the silent switch. Whatever `mode` leaves out is turned off. */
export const claimAudio = (mode) =>
  setAudioModeAsync({ playsInSilentMode: true, interruptionMode: 'doNotMix', ...mode });

/** Lets the music that we stopped go on. Android does that by itself, and there this call would silence us for good. */
export async function releaseAudio() {
  if (Platform.OS === 'ios') await setIsAudioActiveAsync(false).catch(() => {});
}
