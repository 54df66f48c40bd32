import { NOT_A_CHANNEL, type Found } from './found';
import { creatorIdOf, isChannelAddress } from './ids';
import { bestColumn, blockAround, describeRow, type Row } from './table';

/** Takeout's id, address and title. The owner's own channel.csv has no address. */
export async function readSubscriptionTable(rows: Row[], found: Found): Promise<boolean> {
  const column = bestColumn(rows, isChannelAddress);
  if (column < 0 || rows.every((row) => row.length === 1)) return false;
  const first = rows.findIndex((row) => isChannelAddress(row[column] ?? ''));
  await found.progress.each(blockAround(rows, column, first).body, (row) => {
    const creatorId = row.map(creatorIdOf).find(Boolean);
    const isName = (cell: string): boolean => cell !== '' && creatorIdOf(cell) === null;
    const name = row.slice(column).find(isName) ?? row.find(isName) ?? '';
    if (creatorId) found.addCreator(creatorId, name);
    else found.leaveOut(describeRow(row), NOT_A_CHANNEL);
  });
  return true;
}
