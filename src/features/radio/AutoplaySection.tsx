import Radio from 'lucide-react-native/icons/radio';
import type { ReactElement } from 'react';
import { useSetting } from '@/core/hooks';
import { SwitchRow } from '@/ui/Row';
import { autoplaySetting } from './station';

export function AutoplaySection(): ReactElement {
  const [isOn, setOn] = useSetting(autoplaySetting);
  return (
    <SwitchRow
      icon={Radio}
      title="Autoplay"
      detail="Similar songs follow the queue, but not after a podcast or an audiobook"
      value={isOn}
      onChange={setOn}
    />
  );
}
