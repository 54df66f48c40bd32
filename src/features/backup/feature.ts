import type { Feature } from '@/core/feature';
import { BackupScreen, BackupSection } from './BackupScreen';
import { keepSnapshots } from './schedule';

declare module '@/core/navigation' {
  interface Routes {
    Backup: undefined;
  }
}

export const backup: Feature = {
  screens: { Backup: { component: BackupScreen, path: 'backup', title: 'Backup and restore' } },
  settingsSections: [{ group: 'Your library', order: 75, component: BackupSection }],
  start: keepSnapshots,
};
