import type { ReactElement } from 'react';
import { Polyline, Svg } from 'react-native-svg';
import type { Preset } from './presets';

const POINTS = 160;

export function PresetArt({ preset, height }: { preset: Preset; height: number }): ReactElement {
  const points = Array.from(
    { length: POINTS + 1 },
    (_, x) => `${x},${(preset.wave(x / POINTS) * -10).toFixed(1)}`,
  );
  return (
    <Svg
      aria-hidden
      width="100%"
      height={height}
      viewBox={`0 -12 ${POINTS} 24`}
      preserveAspectRatio="none"
    >
      <Polyline
        points={points.join(' ')}
        fill="none"
        stroke={preset.trace}
        strokeWidth={1.5}
        strokeLinejoin="round"
        vectorEffect="non-scaling-stroke"
      />
    </Svg>
  );
}
