import FileMusic from 'lucide-react-native/icons/file-music';
import Share from 'lucide-react-native/icons/share';
import type { Session } from '@/core/session';
import { shareFile } from '@/services/files/share-file';
import { showActions, type SheetAction } from '@/ui/dialogs';
import { readEntries, videosOf } from './data/entries';
import type { ListSource } from './data/sources';
import { EXPORT_FORMATS } from './export-formats';

/** It exports the whole list in its own order, however it is shown. */
export function exportAction(session: Session, source: ListSource, name: string): SheetAction {
  const actions = Object.entries(EXPORT_FORMATS).map(([extension, { label, mimeType, write }]) => ({
    label,
    icon: FileMusic,
    async run(): Promise<void> {
      const videos = videosOf(await session.store.read(readEntries, source));
      const text = write({ name, videos, now: session.clock() });
      await shareFile({ name: `${name}.${extension}`, mimeType, text });
    },
  }));
  const run = (): void => showActions({ title: 'Export as', subtitle: name, actions });
  return { label: 'Export', icon: Share, run };
}
