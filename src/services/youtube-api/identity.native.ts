import { applicationId } from 'expo-application';
import { Platform } from 'react-native';

/** Google checks these for a key that is restricted to this app. */
export function identityHeaders(): Record<string, string> {
  const id = applicationId ?? '';
  if (Platform.OS === 'ios') return { 'x-ios-bundle-identifier': id };
  const certificate = process.env.EXPO_PUBLIC_ANDROID_CERT_SHA1?.replaceAll(':', '');
  return { 'x-android-package': id, ...(certificate && { 'x-android-cert': certificate }) };
}
