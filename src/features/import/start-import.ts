import { deserializeDatabaseAsync } from 'expo-sqlite';
import { goTo } from '@/core/navigation';
import type { Session } from '@/core/session';
import { toFailure } from '@/domain/failure';
import { offerRestore } from '@/features/backup';
import { pickFile } from '@/services/files/pick-file';
import { IDLE, importState, isStoring, type ImportState } from './import-state';
import { readFile } from './readers/read-file';

/** A smaller file is read in less time than a loading screen takes to draw. */
const SLOW_FROM_BYTES = 2 * 1024 * 1024;

/** Asks for a file and shows what is in it. Call it straight from a tap, as browsers require. */
export async function startImport(session: Session): Promise<void> {
  const state = importState(session);
  if (isStoring(state.get())) return goTo('Import');
  const file = await pickFile();
  if (!file) return;
  const reading: ImportState = { step: 'reading' };
  state.set(reading);
  if (file.size >= SLOW_FROM_BYTES) goTo('Import');
  const contents = await readFile(file, deserializeDatabaseAsync).catch((error: unknown) => ({
    failure: toFailure(error),
  }));
  // The user may have left, or chosen another file, by now.
  if (state.get() !== reading) return;
  if ('backupText' in contents) {
    state.set(IDLE);
    return offerRestore(session, contents.backupText);
  }
  const fileName = file.name;
  state.set(
    'found' in contents
      ? { step: 'preview', fileName, ...contents }
      : { step: 'refused', fileName, ...contents },
  );
  goTo('Import');
}
