import { useMemo } from 'react';
import { useQueryInFocus, useSetting } from '@/core/hooks';
import type { QueryState } from '@/db/user-store';
import { readContents, type Contents } from './data/summaries';
import { inLibraryOrder, orderSetting } from './library-items';

/** Every folder and playlist, in the order that the user chose. */
export function useContents(): QueryState<Contents> {
  const { data, failure } = useQueryInFocus(readContents);
  const [order] = useSetting(orderSetting);
  return { data: useMemo(() => data && inLibraryOrder(data, order), [data, order]), failure };
}
