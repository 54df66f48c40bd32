import { deserializeDatabaseAsync } from 'expo-sqlite';
import { goTo } from '@/core/navigation';
import type { Session } from '@/core/session';
import { toFailure } from '@/domain/failure';
import { offerRestore } from '@/features/backup';
import { pickFile } from '@/services/files/pick-file';
import { IDLE, importState, type ImportState } from './import-state';
import { readFile } from './readers/read-file';

/** Asks for a file and shows what is in it. Call it straight from a tap, as browsers require. */
export async function startImport(session: Session): Promise<void> {
  const state = importState(session);
  if (state.get().step === 'storing') return goTo('Import');
  const file = await pickFile();
  if (!file) return;
  const reading: ImportState = { step: 'reading' };
  // The user may have left, or chosen another file, by the time this one is read.
  const show = (next: ImportState): void => {
    if (state.get() === reading) state.set(next);
  };
  state.set(reading);
  goTo('Import');
  const fileName = file.name;
  const contents = await readFile(file, deserializeDatabaseAsync).catch((error: unknown) =>
    show({ step: 'refused', fileName, failure: toFailure(error) }),
  );
  if (!contents || state.get() !== reading) return;
  if ('found' in contents) return show({ step: 'preview', fileName, found: contents.found });
  show(IDLE);
  await offerRestore(session, contents.backupText);
}
