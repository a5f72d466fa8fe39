import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { IconButton } from '@/components/IconButton';
import { Touchable } from '@/components/Touchable';
import { MIN_TOUCH_SIZE, SPACE } from '@/constants/theme';

interface ActiveFiltersProps {
  summary: string;
  onEdit: () => void;
  onClear: () => void;
}

export function ActiveFilters({ summary, onEdit, onClear }: ActiveFiltersProps): ReactElement {
  const { t } = useTranslation();
  return (
    <View style={styles.container}>
      <IconButton
        icon="close-circle"
        size={20}
        color="secondary"
        label={t('filters.clearFilters')}
        onPress={onClear}
        style={styles.clearButton}
      />
      <Touchable style={styles.summary} onPress={() => onEdit()}>
        <AppText variant="detail" color="secondary" numberOfLines={2}>
          {summary}
        </AppText>
      </Touchable>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flex: 1, minWidth: '52%', flexDirection: 'row', alignItems: 'center' },
  clearButton: { marginLeft: -SPACE.lg, marginRight: -SPACE.sm },
  summary: { flex: 1, minHeight: MIN_TOUCH_SIZE, justifyContent: 'center' },
});
