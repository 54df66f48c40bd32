import type { Session } from '@/core/session';
import { Failure } from '@/domain/failure';
import { pickFile } from '@/services/files/pick-file';
import { shareFile } from '@/services/files/share-file';
import { ask } from '@/ui/dialogs';
import { showToast } from '@/ui/Toast';
import { describeContents, describeTime } from './describe';
import { exportBackup, parseBackup } from './format';
import { restoreBackup } from './restore';
import { takeSnapshot } from './snapshots';

const MAX_FILE_MB = 200;

export async function saveBackupFile({ store, clock }: Session): Promise<void> {
  const day = new Date(clock()).toISOString().slice(0, 10);
  await shareFile({
    name: `ad-free-music-backup-${day}.json`,
    mimeType: 'application/json',
    text: await store.read(exportBackup),
  });
}

/** Copies another user's library into this one. */
export function mergeLibrary({ store }: Session, fromUserId: string): Promise<void> {
  return store.write(async (scope) => {
    const backup = parseBackup(await exportBackup({ ...scope, userId: fromUserId }));
    await restoreBackup(scope, backup, 'merge');
  });
}

/** Says what the backup holds, and merges or replaces as the user chooses. */
export async function offerRestore({ store, clock }: Session, text: string): Promise<void> {
  const backup = parseBackup(text);
  const mode = await ask({
    title: `Restore the backup of ${describeTime(backup.exportedAt)}?`,
    message: `It holds ${describeContents(backup)}. Merge adds what you lack. Replace makes your library and settings match it, after taking a snapshot.`,
    answers: [
      { label: 'Merge', value: 'merge', kind: 'primary' },
      { label: 'Replace', value: 'replace', kind: 'danger' },
    ],
  });
  if (!mode) return;
  showToast('Restoring…');
  if (mode === 'replace') await takeSnapshot(store, 'before-replace', clock());
  await store.write(restoreBackup, backup, mode);
  showToast('Backup restored');
}

export async function restoreFromFile(session: Session): Promise<void> {
  const file = await pickFile();
  if (!file) return;
  if (file.size > MAX_FILE_MB * 1e6)
    throw new Failure('invalid', { message: `Not a backup file: it is over ${MAX_FILE_MB} MB` });
  await offerRestore(session, new TextDecoder().decode(await file.bytes()));
}
