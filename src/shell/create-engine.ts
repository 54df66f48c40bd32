import type { Engine } from '@/playback/engine';
import { devicePlayer } from '@/playback/engines/device-player';
import { DirectEngine } from '@/playback/engines/direct-engine';
import type { StreamResolver } from '@/services/catalogue/streams';
import type { Wiring } from './wiring';

export function createEngine({ http, clock }: Wiring, resolver: StreamResolver): Engine {
  return new DirectEngine({ media: devicePlayer(), resolver, http, clock });
}
