import type { ReactElement } from 'react';
import { useSetting } from '@/core/hooks';
import { themeSetting } from '@/core/theme-slice';
import { Inset, Section } from '@/ui/Section';
import { Segments } from '@/ui/Segments';

const THEMES = [
  { value: 'system', label: 'System' },
  { value: 'light', label: 'Light' },
  { value: 'dark', label: 'Dark' },
] as const;

export function AppearanceSection(): ReactElement {
  const [theme, setTheme] = useSetting(themeSetting);
  return (
    <Section title="Appearance">
      <Inset>
        <Segments label="Theme" options={THEMES} value={theme} onChange={setTheme} />
      </Inset>
    </Section>
  );
}
