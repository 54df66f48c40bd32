import { useState, type ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useDevice } from '@/core/session';
import { createGuest } from '@/db/users';
import { Button } from '@/ui/Button';
import { Screen } from '@/ui/Screen';
import { Text } from '@/ui/Text';
import { space } from '@/ui/theme';
import { attempt } from '@/ui/Toast';
import { Wordmark } from '@/ui/Wordmark';
import { Dial } from './Dial';

export function WelcomeScreen(): ReactElement {
  const { database, clock, switchUser } = useDevice();
  const { height } = useWindowDimensions();
  const [isEntering, setEntering] = useState(false);

  async function enterAsGuest(): Promise<void> {
    setEntering(true);
    try {
      await switchUser(await database.write((db) => createGuest(db, clock())));
    } finally {
      setEntering(false);
    }
  }

  return (
    <Screen scrolls>
      <View style={styles.page}>
        <Wordmark />
        <View style={styles.dial}>
          <Dial size={Math.min(260, height * 0.28)} />
        </View>
        <Text variant="display">Songs, podcasts and audiobooks. Nothing in between.</Text>
        <Text tone="muted">
          This app plays straight from YouTube, with no ads and with the screen off. That is against
          YouTube’s terms, and it can stop working until the app is updated.
        </Text>
        <Button
          label="Continue as guest"
          kind="primary"
          busy={isEntering}
          onPress={() => attempt(enterAsGuest)}
        />
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({
  page: {
    flexGrow: 1,
    width: '100%',
    maxWidth: 480,
    alignSelf: 'center',
    gap: space.lg,
    padding: space.xl,
    paddingBottom: 0,
  },
  dial: { flexGrow: 1, alignItems: 'center', justifyContent: 'center' },
});
