import type { ReactElement } from 'react';
import { useSetting } from '@/core/hooks';
import { pureBlackSetting, themeSetting } from '@/core/theme-slice';
import { SwitchRow } from '@/ui/Row';
import { Inset, Section } from '@/ui/Section';
import { Segments } from '@/ui/Segments';
import { AccentChoice } from './AccentChoice';

const THEMES = [
  { value: 'system', label: 'System' },
  { value: 'light', label: 'Light' },
  { value: 'dark', label: 'Dark' },
] as const;

export function AppearanceSection(): ReactElement {
  const [theme, setTheme] = useSetting(themeSetting);
  const [isPureBlack, setPureBlack] = useSetting(pureBlackSetting);
  return (
    <Section title="Appearance">
      <Inset>
        <Segments label="Theme" options={THEMES} value={theme} onChange={setTheme} />
      </Inset>
      <SwitchRow
        title="Pure black"
        detail="In the dark theme, for OLED screens"
        value={isPureBlack}
        onChange={setPureBlack}
      />
      <AccentChoice />
    </Section>
  );
}
