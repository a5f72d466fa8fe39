import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText } from '@/components/AppText';
import { Icon } from '@/components/Icon';
import { createRowStyle } from '@/components/rowStyle';
import { Touchable } from '@/components/Touchable';
import { SPACE } from '@/constants/theme';
import { getDisplayDistance } from '@/src/domain/distance';
import type { RepResult } from '@/src/domain/repSearch';
import { useFormatter } from '@/src/hooks/formatter';
import { useSettings } from '@/src/hooks/settings';
import { createThemedStyles } from '@/src/hooks/theme';
import { joinDetails } from '@/src/i18n/joinDetails';

import { RepAvatar } from './RepAvatar';

interface RepRowProps extends RepResult {
  isChosen: boolean;
  onPress: (repId: string) => void;
}

export function RepRow({ rep, relation, isChosen, onPress }: RepRowProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const subtitle = joinDetails([isChosen && t('reps.myRep'), rep.territory]);
  return (
    <Touchable onPress={() => onPress(rep.id)} style={styles.row}>
      <RepAvatar name={rep.name} isFilled={isChosen} />
      <View style={styles.text}>
        <AppText testID="rep-name" variant="heading">
          {rep.name}
        </AppText>
        {subtitle ? (
          <AppText variant="detail" color="secondary">
            {subtitle}
          </AppText>
        ) : null}
        {relation && relation.type !== 'distance' && (
          <View style={styles.match}>
            <Icon name={relation.type === 'serves' ? 'check-circle' : 'near-me'} size={14} />
            <AppText variant="detailStrong" style={styles.text}>
              {t(`reps.relations.${relation.type}`, { area: relation.area })}
            </AppText>
          </View>
        )}
      </View>
      {relation?.type === 'distance' ? (
        <Distance distanceKm={relation.distanceKm} isEstimate={relation.isEstimate} />
      ) : (
        <Icon name="chevron-right" size={20} color="secondary" />
      )}
    </Touchable>
  );
}

function Distance(props: { distanceKm: number; isEstimate: boolean }): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const { formatNumber } = useFormatter();
  const { units } = useSettings();
  const distance = formatNumber(getDisplayDistance(props.distanceKm, units));
  return (
    <View style={styles.distance}>
      {props.isEstimate && (
        <AppText variant="caption" color="tertiary">
          {t('reps.estimate')}
        </AppText>
      )}
      <AppText variant="heading">{t(`reps.distances.${units}`, { distance })}</AppText>
    </View>
  );
}

const useStyles = createThemedStyles((palette) => ({
  row: { ...createRowStyle(palette), marginHorizontal: SPACE.lg, paddingVertical: SPACE.md },
  text: { flex: 1 },
  match: { flexDirection: 'row', alignItems: 'center', gap: SPACE.xs },
  distance: { alignItems: 'flex-end' },
}));
