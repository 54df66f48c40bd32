import Trash from 'lucide-react-native/icons/trash';
import type { ReactElement } from 'react';
import { goTo } from '@/core/navigation';
import { Button } from '@/ui/Button';
import { Screen } from '@/ui/Screen';
import { EmptyState } from '@/ui/states';

/** For an old link, or a screen left open while its subject was deleted. */
export function Gone({ title }: { title: 'Playlist' | 'Folder' }): ReactElement {
  return (
    <Screen title={title}>
      <EmptyState icon={Trash} title={`This ${title.toLowerCase()} no longer exists`}>
        <Button label="Open Library" kind="primary" onPress={() => goTo('Library')} />
      </EmptyState>
    </Screen>
  );
}
