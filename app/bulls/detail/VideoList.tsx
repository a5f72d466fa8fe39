import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText } from '@/components/AppText';
import { Icon } from '@/components/Icon';
import { Picture } from '@/components/Picture';
import { Section } from '@/components/Section';
import { Touchable } from '@/components/Touchable';
import { CORNER_RADIUS, SPACE } from '@/constants/theme';
import type { Bull } from '@/contract/catalog';
import { getThumbnailUrl } from '@/src/domain/catalog';
import { useNetworkState } from '@/src/hooks/network';
import { createThemedStyles } from '@/src/hooks/theme';

import { useAppNavigation } from '../../navigation/types';

export function VideoList({ bull }: { bull: Bull }): ReactElement | null {
  const { t } = useTranslation();
  const styles = useStyles();
  const navigation = useAppNavigation();
  const isOffline = useNetworkState() === 'offline';
  if (bull.videoUrls.length === 0) return null;
  return (
    <Section title={t('media.videos')}>
      {bull.videoUrls.map((url, index) => (
        <Touchable
          key={index}
          onPress={() =>
            navigation.navigate('Video', { url, bullName: bull.name, position: index + 1 })
          }
          style={styles.row}
        >
          <View style={styles.poster}>
            <Picture
              url={getThumbnailUrl(bull)}
              style={[styles.still, isOffline && styles.dimmed]}
            />
            <View style={styles.circle}>
              <Icon name={isOffline ? 'cloud-off-outline' : 'play'} size={20} />
            </View>
          </View>
          <View style={styles.text}>
            <AppText variant="heading">{t('media.video', { position: index + 1 })}</AppText>
            <AppText variant="detail" color="secondary">
              {t(isOffline ? 'media.availableOnline' : 'media.tapToPlay')}
            </AppText>
          </View>
        </Touchable>
      ))}
    </Section>
  );
}

const useStyles = createThemedStyles((palette) => ({
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACE.md },
  poster: { alignItems: 'center', justifyContent: 'center' },
  still: { width: 96 },
  dimmed: { opacity: 0.3 },
  circle: {
    position: 'absolute',
    padding: 6,
    borderRadius: CORNER_RADIUS.full,
    backgroundColor: palette.background,
  },
  text: { flex: 1 },
}));
