import { library } from './001-library';

/** The schema's version is the number of these that have run. A released one never changes. */
export const MIGRATIONS: readonly string[] = [library];
