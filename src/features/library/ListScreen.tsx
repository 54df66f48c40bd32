import { usePreventRemove } from '@react-navigation/native';
import EllipsisVertical from 'lucide-react-native/icons/ellipsis-vertical';
import ListChecks from 'lucide-react-native/icons/list-checks';
import SearchX from 'lucide-react-native/icons/search-x';
import X from 'lucide-react-native/icons/x';
import { useCallback, useMemo, useState, type ReactElement } from 'react';
import { useSession } from '@/core/session';
import type { QueryState } from '@/db/user-store';
import { countOf } from '@/domain/text';
import { IconButton } from '@/ui/Button';
import { showActions, type SheetAction } from '@/ui/dialogs';
import type { Glyph } from '@/ui/Icon';
import { ReorderList } from '@/ui/ReorderList';
import { MASTHEAD_PICTURE } from '@/ui/Masthead';
import { PlayKeys } from '@/ui/PlayKeys';
import { Screen } from '@/ui/Screen';
import { Inset } from '@/ui/Section';
import { EmptyState, FailureState, SkeletonRows } from '@/ui/states';
import { AS_STORED, isAsStored, type Arrangement, type Entry } from './data/entries';
import type { EntryKey, ListSource } from './data/sources';
import type { ListSummary } from './data/summaries';
import { ListHeading } from './ListHeading';
import { EntryRow } from './EntryRow';
import { FilterBar } from './FilterBar';
import { ListCommands } from './list-commands';
import { SelectionKeys, type Selection } from './SelectionKeys';
import { useEntries } from './use-entries';

interface Props {
  title: string;
  source: ListSource;
  summary: QueryState<ListSummary>;
  icon?: Glyph;
  /** The actions on the list as a whole. */
  menu(): SheetAction[];
  empty: ReactElement;
}

/** A playlist or Favorites. */
export function ListScreen({ title, source, summary, icon, menu, empty }: Props): ReactElement {
  const session = useSession();
  const [arrangement, setArrangement] = useState(AS_STORED);
  const [selection, setSelection] = useState<Selection | null>(null);
  const [isNameHidden, setNameHidden] = useState(false);
  const { rows, failure = summary.failure, onRangeChange } = useEntries(source, arrangement);
  usePreventRemove(selection !== null, () => setSelection(null));

  // A new object makes a filtered list read its order again.
  const arrange = useCallback((change?: Partial<Arrangement>) => {
    setArrangement((old) => {
      const next = { ...old, ...change };
      return isAsStored(next) ? AS_STORED : next;
    });
  }, []);
  const commands = useMemo(
    () => new ListCommands(session, source, arrangement, arrange),
    [session, source, arrangement, arrange],
  );
  const keepOrder = useCallback(
    () => commands.keepOrder().then(() => arrange(AS_STORED)),
    [commands, arrange],
  );
  const toggle = useCallback((key: EntryKey) => {
    setSelection((old) => {
      const next = new Set(old);
      return next.delete(key) ? next : next.add(key);
    });
  }, []);

  const isPlaylist = source.playlistId !== undefined;
  const canDrag = isPlaylist && arrangement === AS_STORED;
  const renderItem = useCallback(
    ({ item }: { item: Entry }) => (
      <EntryRow
        entry={item}
        commands={commands}
        canDrag={canDrag}
        isSelected={selection?.has(item.key)}
        onToggle={toggle}
      />
    ),
    [commands, canDrag, selection, toggle],
  );

  if (failure || !rows || !summary.data) {
    return (
      <Screen title={title}>
        {failure ? <FailureState failure={failure} /> : <SkeletonRows count={3} />}
      </Screen>
    );
  }

  const { name, count } = summary.data;
  const listKeys = (
    <>
      {count > 0 && (
        <IconButton label="Select" icon={ListChecks} onPress={() => setSelection(new Set())} />
      )}
      <IconButton
        label={`Actions for ${name}`}
        icon={EllipsisVertical}
        onPress={() => showActions({ title: name, actions: menu() })}
      />
    </>
  );
  return (
    <Screen
      title={
        selection ? countOf(selection.size, 'selected', 'selected') : isNameHidden ? name : title
      }
      backIcon={selection ? X : undefined}
      actions={
        selection ? (
          <SelectionKeys selection={selection} commands={commands} onChange={setSelection} />
        ) : (
          listKeys
        )
      }
    >
      <ReorderList
        data={rows}
        keyExtractor={({ key }) => key}
        renderItem={renderItem}
        onRangeChange={onRangeChange}
        onScroll={(offset) => setNameHidden(offset > MASTHEAD_PICTURE)}
        onMove={(_from, to, { key }) => commands.move(key, to)}
        ListHeaderComponent={
          <Inset>
            <ListHeading summary={summary.data} icon={icon} />
            {count > 0 && <PlayKeys list={commands} />}
            {count > 0 && (
              <FilterBar
                arrangement={arrangement}
                onChange={arrange}
                onKeepOrder={isPlaylist ? keepOrder : undefined}
              />
            )}
          </Inset>
        }
        ListEmptyComponent={
          count > 0 && arrangement.filter ? (
            <EmptyState icon={SearchX} title="No songs match" hint="Try fewer or shorter words." />
          ) : (
            empty
          )
        }
      />
    </Screen>
  );
}
