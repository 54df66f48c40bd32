import type { Page } from '@playwright/test';

/** The app's SQLite file, which follows a 4 kB header in the browser's storage. */
export async function databaseFile(page: Page) {
  const base64 = await page.evaluate(async () => {
    async function find(folder: FileSystemDirectoryHandle): Promise<Blob | undefined> {
      for await (const entry of folder.values()) {
        const found =
          entry.kind === 'directory' ? await find(entry) : (await entry.getFile()).slice(4096);
        if ((await found?.slice(0, 6).text()) === 'SQLite') return found;
      }
      return undefined;
    }
    const file = await find(await navigator.storage.getDirectory());
    if (!file) throw new Error('There is no database');
    return new Uint8Array(await file.arrayBuffer()).toBase64();
  });
  return Buffer.from(base64, 'base64');
}
