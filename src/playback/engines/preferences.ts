import * as v from 'valibot';
import { defineSetting, type Settings } from '@/db/settings';
import type { Observable } from '@/domain/emitter';
import type { StreamChoice } from '@/services/catalogue/streams';
import type { Connection } from '@/services/network/network';

const quality = v.picklist(['high', 'low']);

export const qualitySetting = defineSetting('quality', quality, 'high');
export const mobileQualitySetting = defineSetting('mobileQuality', quality, 'low');
export const levelLoudnessSetting = defineSetting('levelLoudness', v.boolean(), true);

export interface Preferences {
  settings: Pick<Settings, 'get' | 'subscribe'>;
  connection: Observable<Connection>;
}

export function wantedQuality({ settings, connection }: Preferences): StreamChoice['quality'] {
  return settings.get(connection.get() === 'mobile' ? mobileQualitySetting : qualitySetting);
}

/** A player can only turn down, so loud videos come down to YouTube's level and quiet ones stay. */
export function loudnessGain({ settings }: Preferences, loudnessDb: number | null): number {
  return settings.get(levelLoudnessSetting) ? 10 ** (-Math.max(0, loudnessDb ?? 0) / 20) : 1;
}
