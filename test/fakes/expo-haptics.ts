import { Platform } from 'react-native';

export const { AndroidHaptics, ImpactFeedbackStyle } = jest.requireActual('expo-haptics');

/** What the phone was asked to play, oldest first. */
export const felt: string[] = [];

export async function impactAsync(style: string) {
  felt.push(style);
}

export async function performAndroidHapticsAsync(type: string) {
  if (Platform.OS === 'android') felt.push(type);
}
