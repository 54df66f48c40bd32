import type { Feature } from '@/core/feature';
import { DoctorScreen, DoctorSection } from './DoctorScreen';

declare module '@/core/navigation' {
  interface Routes {
    Doctor: undefined;
  }
}

export const doctor: Feature = {
  screens: { Doctor: { component: DoctorScreen, path: 'check', title: 'Check services' } },
  settingsSections: [{ group: 'Help', order: 80, component: DoctorSection }],
};
