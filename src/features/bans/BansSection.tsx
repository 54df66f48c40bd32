import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactElement } from 'react';
import { goTo } from '@/core/navigation';
import { countOf } from '@/domain/text';
import { useBannedIds } from '@/features/videos';
import { Icon } from '@/ui/Icon';
import { Row } from '@/ui/Row';
import { Section } from '@/ui/Section';

export function BansSection(): ReactElement {
  const { size } = useBannedIds();
  return (
    <Section title="Creators">
      <Row
        aria-label="Banned creators"
        title="Banned creators"
        detail={size === 0 ? 'None' : countOf(size, 'creator')}
        accessory={<Icon glyph={ChevronRight} tone="muted" />}
        onPress={() => goTo('Banned')}
      />
    </Section>
  );
}
