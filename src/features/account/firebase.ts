import pLimit from 'p-limit';
import type { Device } from '@/core/session';
import type { Database } from '@/db/database';
import { connectToFirebase } from '@/services/firebase';
import type { Identities } from '@/services/firebase/identity';

type Task<Result> = (identities: Identities) => Promise<Result>;

function createLine(): <Result>(task: Task<Result>) => Promise<Result> {
  const inTurn = pLimit(1);
  let identities: Identities | undefined;
  return (task) => inTurn(async () => task((identities ??= await connectToFirebase())));
}

const lines = new WeakMap<Database, ReturnType<typeof createLine>>();

/**
 * Tasks take turns, each with its writes to the user's row. Otherwise a guest's sign-in in the
 * background could replace the account that someone has just signed in to.
 */
export function withFirebase<Result>({ database }: Device, task: Task<Result>): Promise<Result> {
  const line = lines.get(database) ?? createLine();
  lines.set(database, line);
  return line(task);
}
