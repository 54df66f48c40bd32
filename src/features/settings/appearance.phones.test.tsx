import { press, renderApp } from '@test/app';
import { fireEvent, screen } from '@testing-library/react-native';
import { setBackgroundColorAsync } from 'expo-system-ui';
import { Appearance } from 'react-native';

jest.mock('expo-system-ui', () => ({ setBackgroundColorAsync: jest.fn(async () => undefined) }));

test('the window takes the chosen theme, and after a restart shows no other first', async () => {
  const setColorScheme = jest.spyOn(Appearance, 'setColorScheme');
  const first = await renderApp();
  await press('Settings');
  await press('Dark', 'radio');
  await press('Pure black', 'switch');
  expect(setBackgroundColorAsync).toHaveBeenLastCalledWith('#000000');
  await first.stop();

  jest.clearAllMocks();
  await renderApp();
  expect(jest.mocked(setBackgroundColorAsync).mock.calls).toEqual([['#000000']]);
  expect(setColorScheme.mock.calls).toEqual([['dark']]);
});

test('a colour from the picker applies at once, and a mistyped one changes nothing', async () => {
  const { session } = await renderApp();
  const accent = () => session.redux.getState().theme.accent;
  await press('Settings');
  await press('Blue', 'radio');
  expect(accent()).toBe('#3d9bff');

  await press('Custom color');
  await fireEvent.changeText(screen.getByLabelText('Hex code'), 'FF0000');
  expect(accent()).toBe('#ff0000');
  await fireEvent.changeText(screen.getByLabelText('Hex code'), '#12345g');
  await press('Done');
  expect(screen.getByRole('alert')).toHaveTextContent(/six hex digits/);
  expect(accent()).toBe('#ff0000');

  await fireEvent(screen.getByRole('slider', { name: 'Hue' }), 'accessibilityAction', {
    nativeEvent: { actionName: 'increment' },
  });
  expect(accent()).toBe('#ff2a00');
  await press('Done');
  expect(screen.getByRole('button', { name: 'Custom color' })).toHaveTextContent(/#FF2A00/);
});
