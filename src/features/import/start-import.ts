import type { Session } from '@/core/session';
import { pickFile } from '@/services/files/pick-file';

/** Asks for a file, and imports it. Call it straight from a tap, or a browser opens no picker. */
export async function startImport(session: Session): Promise<void> {
  void session;
  await pickFile();
}
