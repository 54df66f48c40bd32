import {
  AndroidHaptics,
  impactAsync,
  ImpactFeedbackStyle,
  performAndroidHapticsAsync,
} from 'expo-haptics';
import { Platform } from 'react-native';

// Every version of Android has these, and they obey its setting for touch feedback.
const FEELS = {
  hold: [AndroidHaptics.Long_Press, ImpactFeedbackStyle.Medium],
  click: [AndroidHaptics.Context_Click, ImpactFeedbackStyle.Light],
} as const;

/** `hold` is for taking hold of something, and `click` for setting it in place. */
export function haptic(feel: 'hold' | 'click'): void {
  const [android, ios] = FEELS[feel];
  const felt = Platform.OS === 'android' ? performAndroidHapticsAsync(android) : impactAsync(ios);
  // The action matters more than its feel.
  felt.catch(() => undefined);
}
