import {
  createNavigatorFactory,
  StackRouter,
  useNavigationBuilder,
} from '@react-navigation/native';
import type { NativeStackNavigatorProps } from '@react-navigation/native-stack';
import type { CSSProperties, ReactElement } from 'react';
import type { Stack as NativeStack } from './stack.native';

const TOP: CSSProperties = {
  position: 'absolute',
  inset: 0,
  display: 'flex',
  flexDirection: 'column',
};
const COVERED: CSSProperties = { ...TOP, contentVisibility: 'hidden' };

/**
 * A covered screen keeps its layout. The native stack's web view takes that away, so a list draws
 * itself again when it is covered and when it returns. It also loads headers that we never show.
 */
function WebStack(props: NativeStackNavigatorProps): ReactElement {
  const { state, descriptors, NavigationContent } = useNavigationBuilder(StackRouter, props);
  return (
    <NavigationContent>
      {state.routes.map(({ key }, index) => {
        const isCovered = index !== state.index;
        return (
          <div key={key} aria-hidden={isCovered} style={isCovered ? COVERED : TOP}>
            {descriptors[key]?.render()}
          </div>
        );
      })}
    </NavigationContent>
  );
}

export const Stack: typeof NativeStack = createNavigatorFactory(WebStack)();
