import type { Db } from '@/db/database';
import { retireUser } from '@/db/retirements';
import { createGuest, hasLibrary, listUsers, setIdentity } from '@/db/users';
import type { Identity } from '@/services/firebase/identity';

/**
 * Gives an account its library on this device, and returns its id. Where it has a claim to several,
 * the rest are set to merge into that one.
 *
 * Firebase gives an email to one account at a time. So a library under the same email and another
 * uid is one whose account was removed, and registering again is how its owner gets it back.
 */
export async function claimLibrary(
  db: Db,
  identity: Identity,
  { guestId, now }: { guestId?: string; now: number },
): Promise<string> {
  const claimed = (await listUsers(db))
    .filter(
      ({ id, firebase_uid, email }) =>
        firebase_uid === identity.uid || email === identity.email || id === guestId,
    )
    .sort((a, b) => a.is_guest - b.is_guest);
  const userId = claimed[0]?.id ?? (await createGuest(db, now));
  for (const { id } of claimed.slice(1)) {
    await retireUser(db, id, { mergesInto: (await hasLibrary(db, id)) ? userId : null });
  }
  await setIdentity(db, userId, identity);
  return userId;
}
