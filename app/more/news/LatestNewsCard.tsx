import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText } from '@/components/AppText';
import { Picture } from '@/components/Picture';
import { Touchable } from '@/components/Touchable';
import { CORNER_RADIUS, SPACE } from '@/constants/theme';
import type { NewsItem } from '@/contract/news';
import { useFormatter } from '@/src/hooks/formatter';
import { createThemedStyles } from '@/src/hooks/theme';

import { useAppNavigation } from '../../navigation/types';

export function LatestNewsCard({ item }: { item: NewsItem }): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const navigation = useAppNavigation();
  const { formatMonthDay } = useFormatter();
  return (
    <Touchable
      onPress={() => navigation.navigate('NewsDetail', { newsId: item.id })}
      style={styles.card}
    >
      {item.imageUrl ? <Picture url={item.imageUrl} style={styles.picture} /> : null}
      <View style={styles.text}>
        <AppText variant="caption" color="tertiary">
          {t('news.latest', { date: formatMonthDay(new Date(item.publishedAt)) })}
        </AppText>
        <AppText variant="heading" numberOfLines={2}>
          {item.title}
        </AppText>
      </View>
    </Touchable>
  );
}

const useStyles = createThemedStyles((palette) => ({
  card: {
    borderWidth: 1,
    borderColor: palette.outline,
    borderRadius: CORNER_RADIUS.card,
    overflow: 'hidden',
  },
  picture: { borderRadius: 0 },
  text: { paddingHorizontal: SPACE.lg, paddingVertical: SPACE.md },
}));
