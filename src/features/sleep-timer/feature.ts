import type { Feature } from '@/core/feature';
import { TimerTool } from './TimerTool';

export const sleepTimer: Feature = { playerTools: [{ order: 30, component: TimerTool }] };
