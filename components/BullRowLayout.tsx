import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { CORNER_RADIUS, SPACE } from '@/constants/theme';
import { locateBull } from '@/src/domain/tanks/inventory';
import { useFavorite } from '@/src/hooks/favorites';
import { useHasLargeText } from '@/src/hooks/fontScale';
import { useStrawsOnHand, useTanks } from '@/src/hooks/tanks';
import { createThemedStyles } from '@/src/hooks/theme';

import { AppText } from './AppText';
import { Icon } from './Icon';
import { Picture } from './Picture';
import { createRowStyle } from './rowStyle';
import { Touchable } from './Touchable';

const MARK_ICON_SIZE = 14;

interface BullRowLayoutProps {
  bullId: string;
  name: string;
  description: string;
  thumbnailUrl?: string;
  /** Shown below the description when the text is large. */
  trailing?: ReactNode;
  /** Makes the row a checkbox. */
  isChecked?: boolean;
  onPress: () => void;
}

/** The row of a bull, whether or not it is in the catalog. */
export function BullRowLayout(props: BullRowLayoutProps): ReactElement {
  const { bullId, name, description, thumbnailUrl, trailing, isChecked, onPress } = props;
  const styles = useStyles();
  const hasLargeText = useHasLargeText();
  return (
    <Touchable
      testID="bull-row"
      role={isChecked === undefined ? 'button' : 'checkbox'}
      aria-checked={isChecked}
      onPress={onPress}
      style={styles.row}
    >
      <View style={styles.thumbnail}>
        <Picture url={thumbnailUrl} />
        {isChecked !== undefined && (
          <View style={[styles.checkbox, isChecked && styles.checkedBox]}>
            {isChecked && <Icon name="check-bold" size={16} color="onPrimary" />}
          </View>
        )}
      </View>
      <View style={styles.text}>
        <AppText testID="bull-name" variant="heading" numberOfLines={hasLargeText ? undefined : 2}>
          {name}
        </AppText>
        <AppText variant="detail" color="secondary">
          {description}
        </AppText>
        {hasLargeText && trailing}
        <PersonalMarks bullId={bullId} />
      </View>
      {!hasLargeText && trailing}
    </Touchable>
  );
}

/** Subscribes to one bull's favorite and straws, so a change re-renders only that row. */
function PersonalMarks({ bullId }: { bullId: string }): ReactElement | null {
  const { t } = useTranslation();
  const styles = useStyles();
  const favorite = useFavorite(bullId);
  const strawCount = useStrawsOnHand(bullId);
  if (!favorite && strawCount === 0) return null;

  const heart = favorite && (
    <View role="img" aria-label={t('favorites.favorite')}>
      <Icon name="heart" size={MARK_ICON_SIZE} color="secondary" />
    </View>
  );
  return (
    <>
      {favorite?.note ? (
        <View style={styles.marks}>
          {heart}
          <MarkText text={favorite.note} lineCount={1} />
        </View>
      ) : null}
      <View style={styles.marks}>
        {favorite?.note === '' && heart}
        {strawCount > 0 && <StrawMark bullId={bullId} strawCount={strawCount} />}
      </View>
    </>
  );
}

function StrawMark({ bullId, strawCount }: { bullId: string; strawCount: number }): ReactElement {
  const { t } = useTranslation();
  const { data: tanks = [] } = useTanks();
  const tankNames = new Set(locateBull(tanks, bullId).map((stock) => stock.tank.name));
  const total = t('tanks.strawCount', { count: strawCount });
  return (
    <>
      <Icon name="propane-tank-outline" size={MARK_ICON_SIZE} color="secondary" />
      <MarkText text={`${total} · ${[...tankNames].join(', ')}`} lineCount={2} />
    </>
  );
}

function MarkText({ text, lineCount }: { text: string; lineCount: number }): ReactElement {
  const styles = useStyles();
  return (
    <AppText variant="caption" color="secondary" numberOfLines={lineCount} style={styles.text}>
      {text}
    </AppText>
  );
}

const useStyles = createThemedStyles((palette) => ({
  row: { ...createRowStyle(palette), marginHorizontal: SPACE.lg, paddingVertical: 10 },
  thumbnail: { width: '22%', maxWidth: 96 },
  checkbox: {
    position: 'absolute',
    top: -6,
    left: -6,
    width: 26,
    height: 26,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: CORNER_RADIUS.full,
    borderWidth: 2,
    borderColor: palette.primary,
    backgroundColor: palette.background,
  },
  checkedBox: { backgroundColor: palette.primary },
  text: { flex: 1 },
  marks: { flexDirection: 'row', alignItems: 'center', gap: SPACE.xs },
}));
