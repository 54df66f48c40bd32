import { VIDEOS } from '@e2e/stand-ins/catalogue';
import {
  ADA,
  addPlaylist,
  BEN,
  enter,
  fillIn,
  PATIENTLY,
  playlistNames,
  reachesHome,
  refuseOnce,
  sees,
  signOut,
  usersOf,
  withEmulator,
} from '@test/accounts';
import { nativePlayer, press, renderApp, searchFor } from '@test/app';
import { sharedFiles } from '@test/fakes/expo-sharing';
import { fireEvent, screen, waitFor } from '@testing-library/react-native';

const firebase = withEmulator();

/** Ada has an account with the playlist "Hers", and is on Home. */
async function startAsAda() {
  const { app } = await renderApp({ asGuest: false });
  await enter('Register', ADA);
  await addPlaylist(app, 'Hers');
  return app;
}

/** A guest with the playlist "Night" has just given Ada's password. */
async function signInAsGuest() {
  const app = await startAsAda();
  await signOut();
  await press('Continue as guest');
  await press('Settings');
  await addPlaylist(app, 'Night');
  await press('Sign in');
  await fillIn(ADA);
  await sees('Merge your guest library?');
  return app;
}

test('two people on one device see only their own, and signing out stops playback', async () => {
  const app = await startAsAda();
  await searchFor('night drive');
  await press(/^Play The Sine Waves - Night Drive/);
  await waitFor(() => expect(nativePlayer().playing).toBe(true), PATIENTLY);
  await press('Back');
  await signOut();
  expect(nativePlayer().playing).toBe(false);

  await enter('Register', BEN);
  expect(await playlistNames(app)).toEqual([]);
  expect(app.session.get()?.playback.queue.get().items).toEqual([]);
  expect(screen.queryByText(VIDEOS.song.title)).toBeNull();
  await signOut();

  await enter('Sign in', ADA);
  expect(await playlistNames(app)).toEqual(['Hers']);
});

describe('a guest who signs in to an account', () => {
  test('can merge the two libraries', async () => {
    const app = await signInAsGuest();
    await press('Merge into my account');
    await sees('Your guest library was merged');
    expect(await playlistNames(app)).toEqual(['Hers', 'Night']);
    expect(await usersOf(app)).toMatchObject([{ email: ADA.email }]);
  });

  test('can keep them apart', async () => {
    const app = await signInAsGuest();
    await press('Keep it apart');
    await reachesHome();
    expect(await playlistNames(app)).toEqual(['Hers']);
    await signOut();
    await press('Continue as guest');
    await press(/^Open the library started/);
    await reachesHome();
    expect(await playlistNames(app)).toEqual(['Night']);
  });

  test('can cancel, and then deleting the guest leaves the account alone', async () => {
    const app = await signInAsGuest();
    await press('Cancel');
    expect(await playlistNames(app)).toEqual(['Night']);
    await press('Back');
    await press('Delete my data');
    await press('Delete everything');
    await sees('Your data was deleted');
    await enter('Sign in', ADA);
    expect(await playlistNames(app)).toEqual(['Hers']);
  });
});

test('a guest who signs out is told what it means, can save a backup, and loses nothing', async () => {
  const { app } = await renderApp();
  await addPlaylist(app, 'Night');
  await press('Settings');
  await sees('Guest');
  await press('Sign out');
  await sees(/A guest has no password/);
  await press('Save a backup first');
  await sees('Sign out?');
  expect(sharedFiles.map(({ text }) => text)).toEqual([expect.stringContaining('Night song')]);
  await press('Sign out');

  await press('Continue as guest');
  await press('Start a new library');
  await reachesHome();
  expect(await playlistNames(app)).toEqual([]);
  await signOut();

  // The second guest saved nothing, so there is one library to offer.
  await press('Continue as guest');
  await press(/^Open the library started/);
  await reachesHome();
  expect(await playlistNames(app)).toEqual(['Night']);
});

describe('when the identity is gone from the server', () => {
  test('a signed-in user keeps the library as a guest, and can register again', async () => {
    const app = await startAsAda();
    await firebase.deleteAccounts();
    await press('Settings');
    await sees('This sign-in is no longer valid');
    await press('Keep my library as a guest');
    await enter('Register', BEN);
    expect(await playlistNames(app)).toEqual(['Hers']);
  });

  test('a signed-out user gets it back by registering with the same email', async () => {
    const app = await startAsAda();
    await signOut();
    await firebase.deleteAccounts();
    await press('Sign in');
    await fillIn(ADA);
    await sees(/register with the same email/);
    await enter('Create an account', { ...ADA, email: ADA.email.toUpperCase() });
    expect(await playlistNames(app)).toEqual(['Hers']);
  });

  test('a guest can still register', async () => {
    const { app } = await renderApp();
    await addPlaylist(app, 'Night');
    await waitFor(async () => expect((await usersOf(app))[0].firebase_uid).toBeTruthy(), PATIENTLY);
    await firebase.deleteAccounts();
    await press('Settings');
    await enter('Register', ADA);
    expect(await playlistNames(app)).toEqual(['Night']);
    expect(await firebase.accounts()).toMatchObject([{ email: ADA.email }]);
  });

  test('the library of a disabled account can still be opened', async () => {
    const app = await startAsAda();
    await signOut();
    await firebase.disable((await firebase.accounts())[0].localId);
    await press('Sign in');
    await fillIn(ADA);
    await sees('This account has been disabled');
    await press('Open the library');
    await reachesHome();
    expect(await playlistNames(app)).toEqual(['Hers']);
  });
});

test('after a password change elsewhere, Settings signs in again', async () => {
  const app = await startAsAda();
  refuseOnce('lookup', 'TOKEN_EXPIRED');
  await press('Settings');
  await sees('This sign-in is no longer valid');
  await press('Sign in again');
  await fireEvent.changeText(await screen.findByLabelText('Password'), ADA.password);
  await press('Sign in');
  await sees(ADA.email);
  await waitFor(() => expect(screen.queryByText(/no longer valid/)).toBeNull(), PATIENTLY);
  expect(await playlistNames(app)).toEqual(['Hers']);
});
