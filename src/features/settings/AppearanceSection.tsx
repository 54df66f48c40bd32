import Contrast from 'lucide-react-native/icons/contrast';
import type { ReactElement } from 'react';
import { useSetting } from '@/core/hooks';
import { pureBlackSetting, themeSetting } from '@/core/theme-slice';
import { SwitchRow } from '@/ui/Row';
import { Inset } from '@/ui/Section';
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
    <>
      <Inset>
        <Segments label="Theme" options={THEMES} value={theme} onChange={setTheme} />
      </Inset>
      <SwitchRow
        icon={Contrast}
        title="Pure black"
        detail="In the dark theme, for OLED screens"
        value={isPureBlack}
        onChange={setPureBlack}
      />
      <AccentChoice />
    </>
  );
}
