import type { ReactElement } from 'react';
import { useSetting } from '@/core/hooks';
import { useSession } from '@/core/session';
import { Row, SwitchRow } from '@/ui/Row';
import { Section } from '@/ui/Section';
import { attempt } from '@/ui/Toast';
import { clearPlays, savePlaysSetting } from './history';

export function RecentSection(): ReactElement {
  const session = useSession();
  const [isOn, setOn] = useSetting(savePlaysSetting);
  return (
    <Section title="Recently played">
      <SwitchRow
        title="Save recently played"
        detail="Shows it on Home, and marks played videos in the feed"
        value={isOn}
        onChange={setOn}
      />
      <Row
        aria-label="Clear recently played"
        title="Clear recently played"
        detail="Also removes the played marks"
        onPress={() => attempt(() => clearPlays(session))}
      />
    </Section>
  );
}
