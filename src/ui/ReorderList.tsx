import {
  memo,
  startTransition,
  useEffect,
  useLayoutEffect,
  useMemo,
  useRef,
  useState,
  type ComponentRef,
  type ReactElement,
  type ReactNode,
} from 'react';
import { ScrollView, useWindowDimensions, View } from 'react-native';
import { clamp } from '@/domain/numbers';
import { DragRowContext } from './DragHandle';
import { useFontScale } from './font-scale';
import { SkeletonRows } from './states';
import { space, themedStyles } from './theme';
import { useRowDrag, type DragControls, type Geometry } from './use-row-drag';

export { DragHandle } from './DragHandle';

/** An array, or anything that can give the rows near the screen. */
export interface Rows<Item> {
  readonly length: number;
  /** Undefined for a row that is still being read. */
  at(index: number): Item | undefined;
}

interface Props<Item> {
  data: Rows<Item>;
  keyExtractor(item: Item): string | number;
  /** A row of the height of a video row. Put a `DragHandle` in it to let it move. */
  renderItem(row: { item: Item; index: number }): ReactNode;
  /** `to` is the row's index after the move. */
  onMove?(from: number, to: number, item: Item): unknown;
  /** The rows being drawn, from `first` up to but not including `end`. */
  onRangeChange?(first: number, end: number): void;
  /** Called as the list scrolls, with its offset. */
  onScroll?(offset: number): void;
  initialScrollIndex?: number;
  ListHeaderComponent?: ReactNode;
  ListEmptyComponent?: ReactNode;
}

/** Rows drawn beyond each edge once the list has scrolled. */
const SPARE_ROWS = 8;
const HEADER_ROWS = 6;

/**
 * A list whose rows can be dragged. They all have one height, so it touches only those on screen,
 * whatever its length. FlashList would lay out every row first.
 */
export function ReorderList<Item>({
  data,
  keyExtractor,
  renderItem,
  onMove,
  onRangeChange,
  onScroll,
  initialScrollIndex = 0,
  ListHeaderComponent,
  ListEmptyComponent,
}: Props<Item>): ReactElement {
  const styles = useStyles();
  const window = useWindowDimensions();
  // Two lines of title and one of details.
  const rowHeight = Math.ceil(10 + 60 * Math.max(1, useFontScale()));
  const scroller = useRef<ComponentRef<typeof ScrollView>>(null);
  const [topRow, setTopRow] = useState(initialScrollIndex);
  // The first frame draws only the rows that fit whole under a header. The rest follows at low priority.
  const [spare, setSpare] = useState(ListHeaderComponent ? -HEADER_ROWS : 0);
  useEffect(() => startTransition(() => setSpare((rows) => Math.max(0, rows))), []);
  const startAt = useRef(initialScrollIndex);
  const geometry = useRef<Geometry<Item>>({
    data,
    rowHeight,
    headerHeight: 0,
    height: window.height,
    offset: 0,
    scrollTo(y) {
      geometry.current.offset = y;
      scroller.current?.scrollTo({ y, animated: false });
    },
  });
  useLayoutEffect(() => void Object.assign(geometry.current, { data, rowHeight, onMove }));
  const { drag, controls } = useRowDrag(geometry, data);

  const onScreen = Math.ceil(window.height / rowHeight);
  const top = clamp(topRow, 0, Math.max(0, data.length - onScreen));
  const first = Math.max(0, top - Math.max(0, spare));
  const end = Math.min(data.length, top + Math.max(1, onScreen + spare));
  useEffect(() => onRangeChange?.(first, end), [onRangeChange, first, end]);

  const indexes = Array.from({ length: end - first }, (_, offset) => first + offset);
  // The held row stays mounted however far the list scrolls, or its touch would end.
  if (drag && drag.from < first) indexes.unshift(drag.from);
  if (drag && drag.from >= end) indexes.push(drag.from);

  function placeOf(index: number): number {
    if (!drag) return index;
    if (index === drag.from) return drag.place;
    if (index > drag.from && index <= drag.to) return index - 1;
    return index < drag.from && index >= drag.to ? index + 1 : index;
  }

  return (
    <ScrollView
      ref={scroller}
      testID="row-list"
      scrollEnabled={!drag || Boolean(drag.droppedOn)}
      scrollEventThrottle={16}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={styles.content}
      onLayout={({ nativeEvent }) => (geometry.current.height = nativeEvent.layout.height)}
      onContentSizeChange={() => {
        if (startAt.current === 0) return;
        geometry.current.scrollTo(geometry.current.headerHeight + startAt.current * rowHeight);
        startAt.current = 0;
      }}
      onScroll={({ nativeEvent: { contentOffset } }) => {
        geometry.current.offset = contentOffset.y;
        onScroll?.(contentOffset.y);
        setSpare(SPARE_ROWS);
        setTopRow(Math.floor((contentOffset.y - geometry.current.headerHeight) / rowHeight));
      }}
    >
      <View
        onLayout={({ nativeEvent }) => (geometry.current.headerHeight = nativeEvent.layout.height)}
      >
        {ListHeaderComponent}
      </View>
      {data.length === 0 && ListEmptyComponent}
      <View style={{ height: data.length * rowHeight }}>
        {indexes.map((index) => {
          const isHeld = drag?.from === index;
          const item = isHeld ? drag.item : data.at(index);
          return (
            <Cell
              key={item === undefined ? `unread ${index}` : keyExtractor(item)}
              item={item}
              index={index}
              top={placeOf(index) * rowHeight}
              height={rowHeight}
              isHeld={isHeld}
              controls={controls}
              renderItem={renderItem}
            />
          );
        })}
      </View>
    </ScrollView>
  );
}

interface CellProps {
  item: unknown;
  index: number;
  top: number;
  height: number;
  isHeld: boolean;
  controls: DragControls<unknown>;
  renderItem(row: { item: unknown; index: number }): ReactNode;
}

const Cell = memo(function Cell({
  item,
  index,
  top,
  height,
  isHeld,
  controls,
  renderItem,
}: CellProps): ReactElement {
  const styles = useStyles();
  const content = useMemo(
    () =>
      item === undefined ? (
        <SkeletonRows count={1} />
      ) : (
        <DragRowContext value={{ item, index, controls }}>
          {renderItem({ item, index })}
        </DragRowContext>
      ),
    [item, index, controls, renderItem],
  );
  // Left to itself, a phone would flatten this view, and rebuild it under the finger when held.
  return (
    <View collapsable={false} style={[styles.row, { top, height }, isHeld && styles.held]}>
      {content}
    </View>
  );
});

const useStyles = themedStyles((colors) => ({
  // Room for a toast under the last row.
  content: { paddingBottom: 2 * space.xxl },
  row: { position: 'absolute', left: 0, right: 0, justifyContent: 'center' },
  held: {
    zIndex: 1,
    backgroundColor: colors.panel,
    borderTopWidth: 1,
    borderBottomWidth: 1,
    borderColor: colors.line,
  },
}));
