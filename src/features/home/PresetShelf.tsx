import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { goTo } from '@/core/navigation';
import { VideoShelf } from '@/features/videos';
import { Section } from '@/ui/Section';
import { Text } from '@/ui/Text';
import { radius, space } from '@/ui/theme';
import { Touchable } from '@/ui/Touchable';
import { PresetArt } from './PresetArt';
import { PRESETS } from './presets';

const COLUMNS = Array.from({ length: PRESETS.length / 2 }, (_, index) =>
  PRESETS.slice(index * 2, index * 2 + 2),
);

/** Somewhere to start that needs no history, and is drawn without the network. */
export function PresetShelf(): ReactElement {
  return (
    <Section title="Presets">
      <VideoShelf>
        {COLUMNS.map((presets, index) => (
          <View key={index} style={styles.column}>
            {presets.map((preset) => (
              <Touchable
                key={preset.id}
                aria-label={`${preset.name} preset`}
                onPress={() => goTo('Preset', { id: preset.id })}
                style={[styles.tile, { backgroundColor: preset.ground }]}
              >
                <Text variant="key" style={styles.name}>
                  {preset.name}
                </Text>
                <PresetArt preset={preset} height={28} />
              </Touchable>
            ))}
          </View>
        ))}
      </VideoShelf>
    </Section>
  );
}

const styles = StyleSheet.create({
  column: { width: 156, gap: space.md },
  tile: { gap: 2, paddingVertical: space.sm, borderRadius: radius.artwork },
  name: { paddingHorizontal: space.md, color: '#ffffff' },
});
