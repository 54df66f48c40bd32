import { useNavigation } from '@react-navigation/native';
import ArrowLeft from 'lucide-react-native/icons/arrow-left';
import type { ReactElement, ReactNode } from 'react';
import { ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { IconButton } from './Button';
import type { Glyph } from './Icon';
import { Text } from './Text';
import { space, themedStyles } from './theme';

interface Props {
  /** Text, or something to stand in its place. Without it the screen has no bar. */
  title?: string | ReactElement;
  /** Icon buttons at the end of the bar. */
  actions?: ReactNode;
  backIcon?: Glyph;
  /** For content that is not a list. */
  scrolls?: boolean;
  /** With nothing in it to press, the text itself takes focus, so that a keyboard can scroll it. */
  isTextOnly?: boolean;
  children: ReactNode;
}

export function Screen({
  title,
  actions,
  backIcon = ArrowLeft,
  scrolls,
  isTextOnly,
  children,
}: Props): ReactElement {
  const styles = useStyles();
  const navigation = useNavigation();
  const { top } = useSafeAreaInsets();
  return (
    <View style={[styles.screen, { paddingTop: top }]}>
      {title !== undefined && (
        <View style={styles.bar}>
          <IconButton label="Back" icon={backIcon} onPress={() => navigation.goBack()} />
          <View style={styles.title}>
            {typeof title === 'string' ? (
              <Text role="heading" variant="heading" numberOfLines={1} maxFontSizeMultiplier={1.3}>
                {title}
              </Text>
            ) : (
              title
            )}
          </View>
          {actions}
        </View>
      )}
      {scrolls ? (
        <ScrollView
          tabIndex={isTextOnly ? 0 : undefined}
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={styles.scrolled}
        >
          {children}
        </ScrollView>
      ) : (
        children
      )}
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  screen: { flex: 1, backgroundColor: colors.ground },
  bar: { minHeight: 60, flexDirection: 'row', alignItems: 'center', paddingHorizontal: space.xs },
  title: { flex: 1, marginLeft: space.xs, marginRight: space.md },
  scrolled: { flexGrow: 1, paddingBottom: space.xl },
}));
