import type { ReactElement } from 'react';
import { useSlot } from '@/core/feature';
import { Boundary } from '@/ui/Boundary';
import { Screen } from '@/ui/Screen';

export function SettingsScreen(): ReactElement {
  const sections = useSlot('settingsSections');
  return (
    <Screen title="Settings" scrolls>
      {sections.map(({ order, component: Section }) => (
        <Boundary key={order}>
          <Section />
        </Boundary>
      ))}
    </Screen>
  );
}
