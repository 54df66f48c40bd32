import { DefaultTheme, NavigationContainer, type LinkingOptions } from '@react-navigation/native';
import { useMemo, type ReactElement } from 'react';
import type { ScreenEntry } from '@/core/feature';
import { navigationRef, type RouteName, type RouteParams } from '@/core/navigation';
import { useReducedMotion } from '@/ui/motion';
import { usePalette } from '@/ui/theme';
import { FEATURES } from './features';
import { ScreenBoundary } from './ScreenBoundary';
import { Stack } from './stack';

const STILL = { animation: 'none' } as const;

interface Props {
  isInside: boolean;
  onRouteChange(name: string | undefined): void;
}

export function Navigator({ isInside, onRouteChange }: Props): ReactElement {
  const { ground } = usePalette();
  const theme = useMemo(
    () => ({ ...DefaultTheme, colors: { ...DefaultTheme.colors, background: ground } }),
    [ground],
  );
  const stillness = useReducedMotion() ? STILL : null;
  const firstRoute = isInside ? 'Home' : 'Welcome';

  const { screens, linking } = useMemo(() => {
    const screens = FEATURES.flatMap(
      (feature) => Object.entries(feature.screens ?? {}) as [RouteName, ScreenEntry<RouteName>][],
    ).filter(([, { when = 'inside' }]) => when !== (isInside ? 'outside' : 'inside'));
    const linking: LinkingOptions<RouteParams> = {
      prefixes: ['adfreemusic://'],
      // The first route sits under any linked one, so Back always has somewhere to go.
      config: {
        initialRouteName: firstRoute,
        screens: Object.fromEntries(screens.map(([name, { path }]) => [name, path])),
      },
    };
    return { screens, linking };
  }, [isInside, firstRoute]);

  const reportRoute = (): void => onRouteChange(navigationRef.getCurrentRoute()?.name);
  return (
    <NavigationContainer
      ref={navigationRef}
      theme={theme}
      linking={linking}
      documentTitle={{ formatter: (options) => `${options?.title} · Ad Free Youtube Music` }}
      onReady={reportRoute}
      onStateChange={reportRoute}
    >
      <Stack.Navigator
        initialRouteName={firstRoute}
        screenOptions={{ headerShown: false }}
        screenLayout={({ children }) => <ScreenBoundary>{children}</ScreenBoundary>}
      >
        {screens.map(([name, { component, title, options }]) => (
          <Stack.Screen
            key={name}
            name={name}
            component={component}
            options={{ title, ...options, ...stillness }}
          />
        ))}
      </Stack.Navigator>
    </NavigationContainer>
  );
}
