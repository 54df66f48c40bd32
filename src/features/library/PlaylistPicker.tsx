import Check from 'lucide-react-native/icons/check';
import Plus from 'lucide-react-native/icons/plus';
import { useState, type ReactElement } from 'react';
import { SearchField } from '@/ui/Field';
import { Icon } from '@/ui/Icon';
import { Row } from '@/ui/Row';
import { Inset } from '@/ui/Section';
import { Text } from '@/ui/Text';
import { nameMatches } from './data/search';
import type { Contents } from './data/summaries';
import type { Target } from './data/transfer';
import { Mosaic } from './Mosaic';
import { PlaylistRow } from './PlaylistRow';

interface Props extends Contents {
  /** The playlists that already hold the video. */
  holding: readonly string[];
  /** A target with no id asks for a new playlist, and its name is what was typed. */
  onPick(target: Target): void;
}

const FINDABLE_FROM = 8;
const MOST_SHOWN = 30;

export function PlaylistPicker({ playlists, folders, holding, onPick }: Props): ReactElement {
  const [typed, setTyped] = useState('');
  const matching = playlists.filter(({ name }) => nameMatches(name, typed));
  return (
    <>
      {playlists.length >= FINDABLE_FROM && (
        <Inset>
          <SearchField label="Find a playlist" value={typed} onChangeText={setTyped} />
        </Inset>
      )}
      <Row
        title="New playlist"
        leading={<Mosaic icon={Plus} />}
        onPress={() => onPick({ name: typed.trim() })}
      />
      {matching.slice(0, MOST_SHOWN).map((playlist) => {
        const isIn = holding.includes(playlist.id);
        return (
          <PlaylistRow
            key={playlist.id}
            playlist={playlist}
            note={isIn ? 'Added' : folders.find(({ id }) => id === playlist.folderId)?.name}
            accessory={isIn && <Icon glyph={Check} tone="accentText" />}
            onPress={() => onPick(playlist)}
          />
        );
      })}
      {matching.length > MOST_SHOWN && (
        <Inset>
          <Text variant="detail" tone="muted">
            Type a name to find the other {matching.length - MOST_SHOWN}.
          </Text>
        </Inset>
      )}
    </>
  );
}
