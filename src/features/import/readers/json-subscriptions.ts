import * as v from 'valibot';
import type { Found } from './found';
import { creatorIdOf } from './ids';
import { Detail, listAt } from './json-fields';

/** NewPipe and Piped give an address, FreeTube an id, and LibreTube a channelId. */
const SubscriptionSchema = v.object({ url: Detail, id: Detail, channelId: Detail, name: Detail });

/** A `subscriptions` list. Invidious writes bare ids in it. */
export function readJsonSubscriptions(
  record: Record<string, unknown>,
  found: Found,
): Promise<void> {
  return found.progress.each(listAt(record, 'subscriptions', 'localSubscriptions'), (entry) => {
    const facts = typeof entry === 'string' ? { id: entry } : Object(entry);
    const { url, id, channelId, name } = v.parse(SubscriptionSchema, facts);
    const address = channelId || id || url;
    const creatorId = creatorIdOf(address);
    found.addCreator(creatorId, name || (creatorId ? '' : address));
  });
}
