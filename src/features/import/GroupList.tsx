import { FlashList } from '@shopify/flash-list';
import type { ReactElement } from 'react';
import { Section } from '@/ui/Section';

export interface Group {
  title: string;
  action?: { label: string; onPress(): void };
  rows: (() => ReactElement)[];
}

export function groupOf<Item>(
  title: string,
  items: readonly Item[],
  render: (item: Item) => ReactElement,
  action?: Group['action'],
): Group {
  return { title, action, rows: items.map((item) => () => render(item)) };
}

/** Groups of rows under their legends, any of which can be long. Empty groups are not shown. */
export function GroupList({
  header,
  groups,
}: {
  header: ReactElement;
  groups: Group[];
}): ReactElement {
  const rows = groups.flatMap(({ title, action, rows }) =>
    rows.length === 0 ? [] : [() => <Section title={title} action={action} />, ...rows],
  );
  return <FlashList data={rows} renderItem={({ item }) => item()} ListHeaderComponent={header} />;
}
