import type { ReactElement } from 'react';
import { Circle, Line, Svg } from 'react-native-svg';
import { usePalette } from '@/ui/theme';

const MARKS = Array.from({ length: 41 }, (_, index) => -135 + index * 6.75);
const TURNED_TO = 54;

/** A volume knob, turned up. */
export function Dial({ size }: { size: number }): ReactElement {
  const colors = usePalette();
  return (
    <Svg aria-hidden width={size} height={size} viewBox="-100 -100 200 200">
      {MARKS.map((angle, index) => (
        <Line
          key={angle}
          y1={-84}
          y2={index % 5 === 0 ? -98 : -92}
          transform={`rotate(${angle})`}
          strokeWidth={1.6}
          stroke={angle <= TURNED_TO ? colors.accentText : colors.line}
        />
      ))}
      <Circle r={74} fill={colors.well} />
      <Circle r={66} fill={colors.panel} stroke={colors.line} />
      {[18, 30, 42, 54].map((r) => (
        <Circle key={r} r={r} fill="none" stroke={colors.well} strokeWidth={0.6} />
      ))}
      <Line
        y1={-36}
        y2={-58}
        transform={`rotate(${TURNED_TO})`}
        stroke={colors.accent}
        strokeWidth={5}
        strokeLinecap="round"
      />
    </Svg>
  );
}
