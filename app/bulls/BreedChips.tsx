import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';

import { ChoiceChip } from '@/components/ChoiceChip';
import { SPACE } from '@/constants/theme';
import { useFormatter } from '@/src/hooks/formatter';

import { BreedOptions, type BreedOptionsProps } from './filter/BreedOptions';

export function BreedChips(props: BreedOptionsProps): ReactElement {
  const { breedCounts, selectedBreeds, onChange } = props;
  const { t } = useTranslation();
  const { formatNumber } = useFormatter();
  const totalCount = Object.values(breedCounts).reduce((sum, count) => sum + count, 0);
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.scrollView}
      contentContainerStyle={styles.chips}
    >
      <ChoiceChip
        label={`${t('bulls.allBreeds')} ${formatNumber(totalCount)}`}
        isSelected={selectedBreeds.length === 0}
        onPress={() => onChange([])}
      />
      <BreedOptions {...props} />
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  scrollView: { flexGrow: 0, flexShrink: 0 },
  chips: { gap: 6, paddingHorizontal: SPACE.lg },
});
