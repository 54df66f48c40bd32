import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { useFontScale } from '@/ui/font-scale';
import { Icon, type Glyph } from '@/ui/Icon';
import { Text } from '@/ui/Text';
import { Touchable } from '@/ui/Touchable';

interface Props {
  label: string;
  /** Shown under the icon in place of the label, where that is long or there is a value. */
  caption?: string;
  icon: Glyph;
  isOn?: boolean;
  filled?: boolean;
  onPress(): void;
}

/** One key in the Player's tool row. */
export function PlayerTool({
  label,
  caption = label,
  icon,
  isOn,
  filled,
  onPress,
}: Props): ReactElement {
  return (
    <Touchable
      aria-label={label}
      more={!label.toLowerCase().includes(caption.toLowerCase()) && caption}
      onPress={onPress}
      style={[styles.tool, { flexBasis: 52 * useFontScale() }]}
    >
      <Icon glyph={icon} tone={isOn ? 'accentText' : 'text'} filled={filled} />
      <Text
        variant="figure"
        tone={isOn ? 'accentText' : 'muted'}
        numberOfLines={1}
        style={styles.caption}
      >
        {caption}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  tool: {
    flexGrow: 1,
    paddingVertical: 6,
    paddingHorizontal: 2,
    minHeight: 56,
    alignItems: 'center',
    justifyContent: 'center',
    gap: 3,
  },
  caption: { fontSize: 12 },
});
