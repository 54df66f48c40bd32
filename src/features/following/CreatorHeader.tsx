import Play from 'lucide-react-native/icons/play';
import UserMinus from 'lucide-react-native/icons/user-minus';
import UserPlus from 'lucide-react-native/icons/user-plus';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSession } from '@/core/session';
import type { KnownCreator } from '@/db/known-creators';
import { displayCreator } from '@/domain/creator';
import type { Video } from '@/domain/video';
import { playList } from '@/features/queue';
import { Avatar } from '@/ui/Avatar';
import { Button } from '@/ui/Button';
import { Text } from '@/ui/Text';
import { space } from '@/ui/theme';
import { attempt } from '@/ui/Toast';
import { follow, unfollow } from './actions';
import { SpeedKey } from './SpeedKey';

interface Props {
  creator: KnownCreator;
  videos?: readonly Video[];
}

export function CreatorHeader({ creator, videos = [] }: Props): ReactElement {
  const session = useSession();
  const { isFollowed, isBanned, speed } = creator;
  return (
    <View style={styles.header}>
      <View style={styles.line}>
        <Avatar creator={creator} size={84} />
        <Text role="heading" variant="display" numberOfLines={3} style={styles.name}>
          {displayCreator(creator)}
        </Text>
      </View>
      {!isBanned && (
        <View style={styles.keys}>
          <Button
            label="Play"
            aria-label="Play newest"
            kind="primary"
            icon={Play}
            disabled={videos.length === 0}
            style={styles.key}
            onPress={() => attempt(() => playList(session, videos))}
          />
          <Button
            label={isFollowed ? 'Unfollow' : 'Follow'}
            icon={isFollowed ? UserMinus : UserPlus}
            style={styles.key}
            onPress={() => attempt(() => (isFollowed ? unfollow : follow)(session, creator))}
          />
          <SpeedKey creator={creator} speed={speed} />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  header: { gap: space.lg, paddingHorizontal: space.lg, paddingBottom: space.md },
  line: { flexDirection: 'row', alignItems: 'center', gap: space.lg },
  name: { flex: 1 },
  keys: { flexDirection: 'row', flexWrap: 'wrap', gap: space.sm },
  key: { flexGrow: 1 },
});
