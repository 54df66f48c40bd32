export * from '../../scripts/lib/expo-crypto';
