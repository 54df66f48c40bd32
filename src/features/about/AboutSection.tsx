import Info from 'lucide-react-native/icons/info';
import Shield from 'lucide-react-native/icons/shield';
import type { ReactElement } from 'react';
import { goTo } from '@/core/navigation';
import { Row } from '@/ui/Row';
import { Section } from '@/ui/Section';

export function AboutSection(): ReactElement {
  return (
    <Section title="This app">
      <Row icon={Shield} title="Privacy" onPress={() => goTo('Privacy')} />
      <Row icon={Info} title="About" onPress={() => goTo('About')} />
    </Section>
  );
}
