import type { ReactElement } from 'react';
import type { Glyph } from '@/ui/Icon';
import { Masthead, MASTHEAD_PICTURE } from '@/ui/Masthead';
import type { ListSummary } from './data/summaries';
import { Mosaic } from './Mosaic';
import { describeTotals } from './wording';

interface Props {
  summary: ListSummary;
  icon?: Glyph;
}

export function ListHeading({ summary, icon }: Props): ReactElement {
  return (
    <Masthead
      picture={<Mosaic covers={summary.covers} size={MASTHEAD_PICTURE} icon={icon} />}
      name={summary.name}
      detail={describeTotals(summary)}
    />
  );
}
