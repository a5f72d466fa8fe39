import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { Touchable } from '@/components/Touchable';
import { CORNER_RADIUS } from '@/constants/theme';
import type { Canister } from '@/src/domain/tanks/inventory';
import { useFormatter } from '@/src/hooks/formatter';
import { createThemedStyles } from '@/src/hooks/theme';
import { joinDetails } from '@/src/i18n/joinDetails';

import { getCanisterFrame } from '../canisterLayout';

const DIAL_SIZE = 264;
// The circles have a fixed size; the section headings repeat each count at the user's text size.
const FIXED_TEXT = { maxFontSizeMultiplier: 1.1, numberOfLines: 1, adjustsFontSizeToFit: true };

interface CanisterDialProps {
  canisters: Canister[];
  selectedCanister: number | undefined;
  onSelect: (canister: number) => void;
}

/** The tank seen from above. */
export function CanisterDial(props: CanisterDialProps): ReactElement {
  const { canisters, selectedCanister, onSelect } = props;
  const { t } = useTranslation();
  const { formatNumber } = useFormatter();
  const styles = useStyles();
  const total = canisters.reduce((sum, { strawCount }) => sum + strawCount, 0);

  return (
    <View style={styles.dial}>
      <View style={[StyleSheet.absoluteFill, styles.rim]} />
      <View accessible style={styles.total}>
        <AppText testID="tank-total" variant="result" {...FIXED_TEXT}>
          {formatNumber(total)}
        </AppText>
        <AppText variant="caption" color="secondary" {...FIXED_TEXT}>
          {t('tanks.strawUnit', { count: total })}
        </AppText>
      </View>
      {canisters.map(({ canister, strawCount }) => {
        const isSelected = canister === selectedCanister;
        const countColor = strawCount === 0 ? 'secondary' : 'primary';
        return (
          <Touchable
            key={canister}
            aria-selected={isSelected}
            aria-label={joinDetails([
              t('tanks.location.canister', { canister }),
              t('tanks.strawCount', { count: strawCount }),
            ])}
            onPress={() => onSelect(canister)}
            style={[
              getCanisterFrame(canister, canisters.length, DIAL_SIZE),
              styles.canister,
              strawCount === 0 && styles.empty,
              isSelected && styles.selected,
            ]}
          >
            <AppText
              variant="caption"
              color={isSelected ? 'onPrimary' : 'secondary'}
              {...FIXED_TEXT}
            >
              {t('tanks.location.canisterNumber', { canister })}
            </AppText>
            <AppText
              variant={strawCount === 0 ? 'body' : 'heading'}
              color={isSelected ? 'onPrimary' : countColor}
              {...FIXED_TEXT}
            >
              {formatNumber(strawCount)}
            </AppText>
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = createThemedStyles((palette) => ({
  dial: {
    width: DIAL_SIZE,
    height: DIAL_SIZE,
    alignSelf: 'center',
    alignItems: 'center',
    justifyContent: 'center',
  },
  rim: {
    borderRadius: CORNER_RADIUS.full,
    borderWidth: 1,
    borderColor: palette.outline,
    backgroundColor: palette.surface,
  },
  total: { maxWidth: 108, alignItems: 'center' },
  canister: {
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 1,
    borderColor: palette.outline,
    backgroundColor: palette.background,
  },
  empty: { borderStyle: 'dashed', borderColor: palette.tertiary, backgroundColor: palette.surface },
  selected: {
    borderStyle: 'solid',
    borderColor: palette.primary,
    backgroundColor: palette.primary,
  },
}));
