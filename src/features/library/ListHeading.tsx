import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Glyph } from '@/ui/Icon';
import { Text } from '@/ui/Text';
import { space } from '@/ui/theme';
import type { ListSummary } from './data/summaries';
import { Mosaic } from './Mosaic';
import { describeTotals } from './wording';

export function ListHeading({
  summary,
  icon,
}: {
  summary: ListSummary;
  icon?: Glyph;
}): ReactElement {
  return (
    <View style={styles.heading}>
      <Mosaic covers={summary.covers} size={104} icon={icon} />
      <View style={styles.texts}>
        <Text role="heading" variant={summary.name.length > 24 ? 'heading' : 'display'}>
          {summary.name}
        </Text>
        <Text tone="muted">{describeTotals(summary)}</Text>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  heading: { flexDirection: 'row', alignItems: 'center', gap: space.lg },
  texts: { flex: 1, gap: space.xs },
});
