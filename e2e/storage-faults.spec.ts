import { CREATORS, video, VIDEOS } from './stand-ins/catalogue';
import { pickFile, saveBackup } from './support/files';
import { ownExport } from './support/import-files';
import { LibrarySteps } from './support/library';
import { expect, test } from './support/test';

const songs = [VIDEOS.song, VIDEOS.secondSong];

test('a backup with a bad row is called damaged, and changes nothing', async ({ app, page }) => {
  const library = new LibrarySteps(app);
  await library.startWith({ Night: songs });
  const backup = await saveBackup(app);

  await pickFile(app, 'Restore from a file', backup.replace('"Night"', 'null'));
  await app.button('Replace').click();
  await expect(app.text('This backup is damaged. Nothing was changed')).toBeVisible();
  await page.goto('/library');
  await library.entry('Night').click();
  await library.expectRows(songs);
});

test('full storage is named, and the import works once there is room', async ({ app, page }) => {
  const library = new LibrarySteps(app);
  await library.startWith({ Night: songs });
  await expect(library.entry('Night')).toBeVisible();
  const browser = await page.context().newCDPSession(page);
  const origin = new URL(page.url()).origin;
  await browser.send('Storage.overrideQuotaForOrigin', { origin, quotaSize: 1 });

  const many = Array.from({ length: 10_000 }, (_, at) => video(`Song ${at}`, CREATORS.sine, 180));
  await pickFile(app, 'Import', ownExport('Many', many));
  await expect(app.button('Cancel')).toBeVisible();
  await app.button('Import').click();
  await expect(app.text(/^Storage is full/)).toBeVisible();

  await browser.send('Storage.overrideQuotaForOrigin', { origin });
  await app.button('Import').click();
  await expect(app.text(/^Imported/)).toBeVisible();
  await page.goto('/library');
  await expect(app.button(/^Many, 10,000 songs/)).toHaveCount(1);
  await expect(app.button(/^Night, 2 songs/)).toBeVisible();
});
