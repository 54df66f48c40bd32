import type { Catalogue } from '@/services/catalogue/catalogue';
import type { Wiring } from './wiring';

export function createCatalogue(_wiring: Wiring, direct: Catalogue): Catalogue {
  return direct;
}
