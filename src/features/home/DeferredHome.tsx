import { useIsFocused } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { HomeScreen } from './HomeScreen';

/** Home lies under any screen that a link opens. It reads and fetches nothing until it is seen. */
export function DeferredHome(): ReactElement | null {
  const isFocused = useIsFocused();
  const [wasSeen, setSeen] = useState(isFocused);
  if (isFocused && !wasSeen) setSeen(true);
  return wasSeen ? <HomeScreen /> : null;
}
