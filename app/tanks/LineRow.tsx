import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { PillButton } from '@/components/PillButton';
import { createRowStyle } from '@/components/rowStyle';
import { Touchable } from '@/components/Touchable';
import { SPACE } from '@/constants/theme';
import type { InventoryLine } from '@/src/domain/tanks/entities';
import { useFormatter } from '@/src/hooks/formatter';
import { createThemedStyles } from '@/src/hooks/theme';
import { joinDetails } from '@/src/i18n/joinDetails';

import { BullThumbnail } from './BullThumbnail';
import { CatalogAbsenceLabel } from './CatalogAbsenceLabel';
import type { LineSheetRequest } from './changes/LineSheets';
import { describeBatch, describeLine, describeLocation } from './descriptions';

/** Below this `width / fontScale`, the row omits its thumbnail so that the name fits. */
const MIN_WIDTH_WITH_THUMBNAIL = 350;

interface LineRowProps {
  line: InventoryLine;
  /** Given under a bull's heading, where the row names the location instead of the bull. */
  tankName?: string;
  onOpenSheet: (request: LineSheetRequest) => void;
}

export const LineRow = memo(function LineRow(props: LineRowProps): ReactElement {
  const { line, tankName, onOpenSheet } = props;
  const { t } = useTranslation();
  const { formatNumber } = useFormatter();
  const styles = useStyles();
  const { width, fontScale } = useWindowDimensions();
  const isEmpty = line.straws === 0;
  const isBullNamed = tankName === undefined;
  const location = isBullNamed
    ? line.cane && t('tanks.location.cane', { cane: line.cane })
    : describeLocation(line, t);
  const details = joinDetails([location, describeBatch(line, t)]);
  const color = isEmpty ? 'tertiary' : 'primary';

  return (
    <View testID="line-row" style={styles.row}>
      <Touchable style={styles.summary} onPress={() => onOpenSheet({ sheet: 'menu', line })}>
        {isBullNamed && width / fontScale >= MIN_WIDTH_WITH_THUMBNAIL && (
          <BullThumbnail bullId={line.bullId} isDimmed={isEmpty} />
        )}
        <View style={styles.text}>
          <AppText variant={isBullNamed ? 'heading' : 'body'} color={color}>
            {tankName ?? line.bullLabel}
          </AppText>
          {details !== '' && (
            <AppText variant="detail" color={isEmpty ? 'tertiary' : 'secondary'}>
              {details}
            </AppText>
          )}
          {isBullNamed && <CatalogAbsenceLabel bullId={line.bullId} />}
        </View>
        <AppText
          testID="line-count"
          variant="heading"
          color={color}
          aria-label={t('tanks.strawCount', { count: line.straws })}
          style={styles.count}
        >
          {formatNumber(line.straws)}
        </AppText>
      </Touchable>
      <PillButton
        variant="compact"
        label={t('tanks.use.short')}
        accessibilityLabel={t('tanks.use.fromLine', { line: describeLine(line, t) })}
        isDisabled={isEmpty}
        onPress={() => onOpenSheet({ sheet: 'use', line })}
        style={styles.useButton}
      />
    </View>
  );
});

const useStyles = createThemedStyles((palette) => ({
  row: { ...createRowStyle(palette), marginHorizontal: SPACE.lg },
  summary: {
    flex: 1,
    minHeight: 64,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.md,
    paddingVertical: SPACE.md,
  },
  text: { flex: 1 },
  count: { fontSize: 18, lineHeight: 26 },
  useButton: { minHeight: 54, minWidth: 58 },
}));
