import type { ReactElement } from 'react';
import { useSetting } from '@/core/hooks';
import { SwitchRow } from '@/ui/Row';
import { Section } from '@/ui/Section';
import { autoplaySetting } from './station';

export function AutoplaySection(): ReactElement {
  const [isOn, setOn] = useSetting(autoplaySetting);
  return (
    <Section title="When the queue ends">
      <SwitchRow
        title="Autoplay"
        detail="Go on with similar songs, but not after a podcast or an audiobook"
        value={isOn}
        onChange={setOn}
      />
    </Section>
  );
}
