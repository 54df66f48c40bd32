import { FlashList } from '@shopify/flash-list';
import FolderIcon from 'lucide-react-native/icons/folder';
import ListMusic from 'lucide-react-native/icons/list-music';
import { memo, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { goTo } from '@/core/navigation';
import { useSession } from '@/core/session';
import { countOf } from '@/domain/text';
import { VideoRow } from '@/features/videos';
import { MenuKey } from '@/ui/Button';
import { showActions, type SheetAction } from '@/ui/dialogs';
import { Row, type RowProps } from '@/ui/Row';
import { Section } from '@/ui/Section';
import { space } from '@/ui/theme';
import type { PlaylistSummary } from './data/summaries';
import { sumTotals, type LibraryItem } from './library-items';
import { Mosaic } from './Mosaic';
import { openPlaylist } from './open-playlist';
import { folderActions, playActions, showPlaylistMenu } from './playlist-actions';
import { PlaylistRow } from './PlaylistRow';

function menuProps(title: string, open: () => void): Partial<RowProps> {
  return {
    onLongPress: open,
    trailing: <MenuKey title={title} onPress={open} />,
  };
}

const ItemRow = memo(
  function ItemRow({ item }: { item: LibraryItem }): ReactElement {
    const session = useSession();
    switch (item.type) {
      case 'legend':
        return <Section title={item.key} />;
      case 'playlist':
        return (
          <PlaylistRow
            playlist={item.playlist}
            onPress={() => openPlaylist(session, item.key)}
            {...menuProps(item.playlist.name, () => showPlaylistMenu(session, item.playlist))}
          />
        );
      case 'folder': {
        const { folder, playlists } = item;
        const songs = countOf(sumTotals(playlists).count, 'song');
        const detail = `${countOf(playlists.length, 'playlist')} · ${songs}`;
        return (
          <Row
            aria-label={`${folder.name}, ${detail}, folder`}
            title={folder.name}
            detail={detail}
            lines={1}
            leading={<Mosaic icon={FolderIcon} />}
            onPress={() => goTo('Folder', { id: folder.id })}
            {...menuProps(folder.name, () =>
              showActions({
                title: folder.name,
                actions: [
                  ...playActions(session, playlists),
                  ...folderActions(session, folder, playlists.length),
                ],
              }),
            )}
          />
        );
      }
      case 'song': {
        const open = ({ id, name }: PlaylistSummary): SheetAction => ({
          label: `Open ${name}`,
          icon: ListMusic,
          run: () => openPlaylist(session, id),
        });
        const { video, isFavorite } = item.found;
        const places = [isFavorite && 'Favorites', ...item.playlists.map(({ name }) => name)];
        return (
          <VideoRow
            video={video}
            detail={`in ${places.filter(Boolean).join(', ')}`}
            actions={() => item.playlists.slice(0, 3).map(open)}
          />
        );
      }
    }
  },
  // Each commit to any playlist reads them all again.
  (before, after) => JSON.stringify(before) === JSON.stringify(after),
);

interface Props {
  items: readonly LibraryItem[];
  header?: ReactElement;
  empty: ReactElement | null;
}

export function LibraryList({ items, header, empty }: Props): ReactElement {
  return (
    <FlashList
      data={items}
      keyExtractor={({ key }) => key}
      getItemType={({ type }) => type}
      renderItem={({ item }) => <ItemRow item={item} />}
      maintainVisibleContentPosition={{ disabled: true }}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      contentContainerStyle={styles.content}
      ListHeaderComponent={header}
      ListEmptyComponent={empty}
    />
  );
}

// Room for a toast under the last row.
const styles = StyleSheet.create({ content: { paddingBottom: 2 * space.xxl } });
