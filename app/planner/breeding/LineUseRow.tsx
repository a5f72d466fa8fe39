import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { SPACE } from '@/constants/theme';
import { parseStrawUse } from '@/src/domain/breeding';
import type { InventoryLine } from '@/src/domain/tanks/entities';
import { createThemedStyles } from '@/src/hooks/theme';
import { joinDetails } from '@/src/i18n/joinDetails';

import { CountStepper } from '../../tanks/CountStepper';
import { describeBatch, describeLocation } from '../../tanks/descriptions';

interface LineUseRowProps {
  line: InventoryLine;
  tankName: string;
  countText: string;
  onChange: (countText: string) => void;
}

export function LineUseRow({ line, tankName, countText, onChange }: LineUseRowProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const range = { min: 0, max: line.straws };
  return (
    <View style={styles.row}>
      <CountStepper
        label={describeLocation(line, t)}
        value={countText}
        range={range}
        hint={joinDetails([
          tankName,
          describeBatch(line, t),
          t('breeding.onHand', { straws: line.straws }),
        ])}
        error={parseStrawUse(line, countText) ? undefined : t('tanks.fields.rangeError', range)}
        onChange={onChange}
      />
    </View>
  );
}

const useStyles = createThemedStyles((palette) => ({
  row: { paddingBottom: SPACE.md, borderBottomWidth: 1, borderBottomColor: palette.divider },
}));
