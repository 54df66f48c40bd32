import type { ReactElement } from 'react';
import { Path, Svg } from 'react-native-svg';
import { usePalette } from './theme';

const SHAPES = {
  menu: 'M12 5h.01M12 12h.01M12 19h.01',
  grip: 'M9 5h.01M9 12h.01M9 19h.01M15 5h.01M15 12h.01M15 19h.01',
};

/** The icons on every row of a list. Lucide's have an element for each dot, a third of a row's. */
export function Dots({ shape }: { shape: keyof typeof SHAPES }): ReactElement {
  return (
    <Svg aria-hidden width={19} height={19} viewBox="0 0 24 24">
      <Path d={SHAPES[shape]} stroke={usePalette().muted} strokeWidth={3.8} strokeLinecap="round" />
    </Svg>
  );
}
