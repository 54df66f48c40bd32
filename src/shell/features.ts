import type { Feature } from '@/core/feature';
import { account } from '@/features/account/feature';
import { home } from '@/features/home/feature';
import { player } from '@/features/player/feature';
import { search } from '@/features/search/feature';
import { settings } from '@/features/settings/feature';

export const FEATURES: readonly Feature[] = [home, account, search, player, settings];
