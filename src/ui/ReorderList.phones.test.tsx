import { fireEvent, render, screen } from '@testing-library/react-native';
import { Dimensions, StyleSheet } from 'react-native';
import { Failure } from '@/domain/failure';
import { DragHandle, ReorderList, type Rows } from './ReorderList';

beforeEach(() => {
  const size = { width: 390, height: 844, scale: 3, fontScale: 1 };
  Dimensions.set({ window: size, screen: size });
});

const list = (data: Rows<string>, onMove?: (from: number, to: number) => unknown) => (
  <ReorderList
    data={data}
    keyExtractor={(item) => item}
    renderItem={({ item }) => <DragHandle label={item} />}
    onMove={onMove}
  />
);

const topOf = (name: string) =>
  StyleSheet.flatten(screen.getByRole('slider', { name }).parent?.props.style).top;

async function drag(name: string, by: number) {
  const handle = screen.getByRole('slider', { name });
  await fireEvent(handle, 'responderGrant', { nativeEvent: { pageY: 300 } });
  await fireEvent(handle, 'responderMove', { nativeEvent: { pageY: 300 + by } });
  await fireEvent(handle, 'responderRelease');
}

test('of a million rows, only a screenful is asked for', async () => {
  const asked = new Set<number>();
  await render(list({ length: 1e6, at: (index) => asked.add(index) && `Row ${index}` }));
  expect(asked.size).toBe(13);
});

test('a dropped row stays put while the move is stored, and stops at the end', async () => {
  const onMove = jest.fn();
  await render(list(['A', 'B', 'C'], onMove));
  await drag('A', 900);
  expect(onMove.mock.calls).toEqual([[0, 2, 'A']]);
  expect(['B', 'C', 'A'].map(topOf)).toEqual([0, 70, 140]);
  await screen.rerender(list(['B', 'C', 'A'], onMove));
  expect(['B', 'C', 'A'].map(topOf)).toEqual([0, 70, 140]);
  await drag('C', 20);
  expect(onMove).toHaveBeenCalledTimes(1);
});

test('a move that cannot be stored springs back', async () => {
  await render(list(['A', 'B'], () => Promise.reject(new Failure('disk-full'))));
  await drag('B', -70);
  expect(['A', 'B'].map(topOf)).toEqual([0, 70]);
});
