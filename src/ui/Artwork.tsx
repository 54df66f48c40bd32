import { createContext, useContext, type ReactElement, type ReactNode } from 'react';
import { View, type StyleProp, type ViewStyle } from 'react-native';
import { Picture } from './Picture';
import { radius, themedStyles } from './theme';

/** Turns a picture's URL into the address that this platform loads it from. */
export const ImageAddressContext = createContext((url: string): string => url);

interface Props {
  url: string | null;
  style?: StyleProp<ViewStyle>;
  /** Drawn over the picture. */
  children?: ReactNode;
}

export function Artwork({ url, style, children }: Props): ReactElement {
  const styles = useStyles();
  const address = useContext(ImageAddressContext);
  return (
    <View style={[styles.frame, style]}>
      {url ? <Picture uri={address(url)} /> : null}
      {children}
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  frame: { overflow: 'hidden', borderRadius: radius.artwork, backgroundColor: colors.well },
}));
