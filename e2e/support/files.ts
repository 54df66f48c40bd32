import type { App } from './app';

/** Taps `key`, and gives the browser's file chooser a file of no known type. */
export async function pickFile(app: App, key: string, content: string | Uint8Array) {
  const choosing = app.page.waitForEvent('filechooser');
  await app.button(key).click();
  const file = { name: 'file', mimeType: 'application/octet-stream', buffer: Buffer.from(content) };
  await (await choosing).setFiles(file);
}

export async function saveBackup(app: App) {
  await app.page.goto('/backup');
  const downloading = app.page.waitForEvent('download');
  await app.button('Save a backup file').click();
  return String(Buffer.concat(await (await (await downloading).createReadStream()).toArray()));
}
