import { defineConfig } from '@playwright/test';
import usual from '../../playwright.config';

// These need a build of their own, so they are not among the usual journeys.
export default defineConfig(usual, { testDir: '.', testMatch: '*.journey.ts' });
