import type { Feature } from '@/core/feature';
import { SpeedTool } from './SpeedTool';

export const speed: Feature = { playerTools: [{ order: 20, component: SpeedTool }] };
