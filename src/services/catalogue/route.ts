import * as v from 'valibot';
import { defineSetting, type Settings } from '@/db/settings';

export type Route = 'direct' | 'official';

export const OFFICIAL_ONLY = process.env.EXPO_PUBLIC_OFFICIAL_ONLY === '1';

export const routeSetting = defineSetting('route', v.picklist(['direct', 'official']), 'direct');

export function chosenRoute(settings: Settings): Route {
  return OFFICIAL_ONLY ? 'official' : settings.get(routeSetting);
}
