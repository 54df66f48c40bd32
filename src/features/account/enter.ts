import type { Device } from '@/core/session';
import { retireUser } from '@/db/retirements';
import { activeUserId, createGuest, hasLibrary, listUsers, setIdentity } from '@/db/users';
import type { User } from '@/db/users';
import { obtainConsent } from '@/features/route';
import { hasFirebaseProject } from '@/services/firebase';
import { isProblem, type Credentials, type Identity } from '@/services/firebase/identity';
import { ask } from '@/ui/dialogs';
import { claimLibrary } from './claim-library';
import { withFirebase } from './firebase';

function describeLibrary({ email, created_at }: User): string {
  const date = new Date(created_at).toLocaleString(undefined, {
    dateStyle: 'medium',
    timeStyle: 'short',
  });
  return email ? `Open the library of ${email}` : `Open the library started ${date}`;
}

/** A build without Firebase can check no password, so it offers accounts' libraries too. */
export async function enterAsGuest({ database, clock, switchUser }: Device): Promise<void> {
  if (!(await obtainConsent())) return;
  const users = await database.read(listUsers);
  const left = users.filter((user) => user.is_guest === 1 || !hasFirebaseProject());
  const userId =
    left.length === 0
      ? null
      : await ask<string | null>({
          title: 'A library was left on this device',
          answers: [
            ...left.map((user) => ({ label: describeLibrary(user), value: user.id })),
            { label: 'Start a new library', value: null },
          ],
        });
  if (userId === undefined) return;
  await switchUser(userId ?? (await database.write((db) => createGuest(db, clock()))));
}

/** A guest cannot sign in again, so the library waits on Welcome. An unused one is dropped. */
export async function leaveGuest({ database }: Device, guestId: string): Promise<void> {
  await database.write(async (db) =>
    (await hasLibrary(db, guestId))
      ? setIdentity(db, guestId, { uid: null, email: null })
      : retireUser(db, guestId),
  );
}

async function openAccount(device: Device, identity: Identity, guestId?: string): Promise<void> {
  const { database, clock, switchUser } = device;
  const userId = await database.write((db) =>
    claimLibrary(db, identity, { guestId, now: clock() }),
  );
  // A guest who keeps the same library keeps listening.
  if (userId !== (await database.read(activeUserId))) await switchUser(userId);
}

export async function register(
  device: Device,
  credentials: Credentials,
  guestId?: string,
): Promise<void> {
  if (!guestId && !(await obtainConsent())) return;
  await withFirebase(device, async (identities) => {
    // Only this guest's own anonymous identity may be linked.
    const guest = (await device.database.read(listUsers)).find(({ id }) => id === guestId);
    if (identities.current()?.uid !== guest?.firebase_uid) await identities.signOut();
    await openAccount(device, await identities.register(credentials), guestId);
  });
}

export async function signIn(
  device: Device,
  credentials: Credentials,
  guestId?: string,
): Promise<void> {
  if (!guestId && !(await obtainConsent())) return;
  try {
    await withFirebase(device, async (identities) => {
      const identity = await identities.signIn(credentials);
      const merges = guestId ? await askToMerge(device, guestId) : false;
      if (merges === undefined) return identities.signOut();
      if (guestId && !merges) await leaveGuest(device, guestId);
      await openAccount(device, identity, merges ? guestId : undefined);
    });
  } catch (error) {
    if (!isProblem(error, 'disabled')) throw error;
    const email = credentials.email.toLowerCase();
    const owner = (await device.database.read(listUsers)).find((user) => user.email === email);
    if (!owner || !(await askToOpenDisabled())) throw error;
    if (guestId) await leaveGuest(device, guestId);
    await device.switchUser(owner.id);
  }
}

async function askToMerge({ database }: Device, guestId: string): Promise<boolean | undefined> {
  if (!(await database.read((db) => hasLibrary(db, guestId)))) return true;
  return ask({
    title: 'Merge your guest library?',
    message:
      'What you saved as a guest can join this account’s library. Kept apart, it stays on this device for anyone who continues as guest.',
    answers: [
      { label: 'Merge into my account', value: true, kind: 'primary' },
      { label: 'Keep it apart', value: false },
    ],
  });
}

function askToOpenDisabled(): Promise<true | undefined> {
  return ask({
    title: 'This account has been disabled',
    message: 'Its library is still on this device, and you can go on using it.',
    answers: [{ label: 'Open the library', value: true, kind: 'primary' }],
  });
}
