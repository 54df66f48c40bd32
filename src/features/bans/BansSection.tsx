import Ban from 'lucide-react-native/icons/ban';
import type { ReactElement } from 'react';
import { goTo } from '@/core/navigation';
import { countOf } from '@/domain/text';
import { useBannedIds } from '@/features/videos';
import { ScreenRow } from '@/ui/Row';

export function BansSection(): ReactElement {
  const { size } = useBannedIds();
  return (
    <ScreenRow
      icon={Ban}
      title="Banned creators"
      detail={size === 0 ? 'None' : countOf(size, 'creator')}
      onPress={() => goTo('Banned')}
    />
  );
}
