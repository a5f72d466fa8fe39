import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText } from '@/components/AppText';
import { NoticeBar } from '@/components/NoticeBar';
import type { TraitDef } from '@/contract/catalog';
import type { CatalogBull } from '@/src/domain/catalog';
import { buildHistogram } from '@/src/domain/histogram';
import type { TraitRange } from '@/src/domain/traitRange';
import { createThemedStyles } from '@/src/hooks/theme';
import { useTraitFormatter } from '@/src/hooks/traitFormatter';

const CHART_HEIGHT = 44;
const MIN_BAR_HEIGHT = 3;

interface TraitHistogramProps {
  bulls: CatalogBull[];
  traitDef: TraitDef;
  range: TraitRange;
}

/** Each bar is filled by the share of its bulls that are inside `range`. */
export function TraitHistogram({ bulls, traitDef, range }: TraitHistogramProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const { formatBound } = useTraitFormatter();
  const histogram = buildHistogram(bulls, range);
  if (!histogram) return <NoticeBar icon="information-outline" message={t('filters.noValues')} />;

  const maxBullCount = Math.max(...histogram.bins.map((bin) => bin.bullCount));
  const getBarHeight = (count: number): number =>
    count === 0 ? 0 : MIN_BAR_HEIGHT + ((CHART_HEIGHT - MIN_BAR_HEIGHT) * count) / maxBullCount;
  const min = formatBound(histogram.minValue, traitDef);
  const max = formatBound(histogram.maxValue, traitDef);
  return (
    <View accessible role="img" aria-label={t('filters.histogram', { min, max })}>
      <View style={styles.chart}>
        {histogram.bins.map(({ bullCount, matchCount }, index) => (
          <View key={index} style={[styles.bar, { height: getBarHeight(bullCount) }]}>
            <View style={[styles.fill, { height: getBarHeight(matchCount) }]} />
          </View>
        ))}
      </View>
      <View style={styles.axis}>
        <AppText variant="caption" color="tertiary">
          {min}
        </AppText>
        <AppText variant="caption" color="tertiary">
          {max}
        </AppText>
      </View>
    </View>
  );
}

const useStyles = createThemedStyles((palette) => ({
  chart: { height: CHART_HEIGHT, flexDirection: 'row', alignItems: 'flex-end', gap: 2 },
  bar: {
    flex: 1,
    justifyContent: 'flex-end',
    overflow: 'hidden',
    borderRadius: 3,
    backgroundColor: palette.outline,
  },
  fill: { backgroundColor: palette.primary },
  axis: { flexDirection: 'row', justifyContent: 'space-between', marginTop: 2 },
}));
