import { type ReactElement, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText } from '@/components/AppText';
import { ChoiceChip } from '@/components/ChoiceChip';
import { IconButton } from '@/components/IconButton';
import { SPACE } from '@/constants/theme';
import type { CatalogBull } from '@/src/domain/catalog';
import type { RangeInput } from '@/src/domain/rangeInput';
import { PERCENTILE_LIMITS } from '@/src/domain/traitRange';
import { getTraitAbbreviation } from '@/src/domain/traits';
import { createThemedStyles } from '@/src/hooks/theme';
import { useTraitFormatter } from '@/src/hooks/traitFormatter';

import { BoundFields } from './BoundFields';
import { TraitHistogram } from './TraitHistogram';
import type { OpenTrait } from './useFilterDraft';

interface RangeEditorProps {
  trait: OpenTrait;
  /** The bulls of the chosen breeds. */
  bulls: CatalogBull[];
  onChange: (input: RangeInput) => void;
  onRemove: () => void;
  onFocus: (editor: View | null) => void;
  onLayout: (editor: View | null) => void;
}

export function RangeEditor(props: RangeEditorProps): ReactElement {
  const { trait, bulls, onChange, onRemove, onFocus, onLayout } = props;
  const { traitDef, input, range } = trait;
  const { t } = useTranslation();
  const styles = useStyles();
  const { getLabel, getUnit, formatPercentile } = useTraitFormatter();
  const editorRef = useRef<View>(null);
  const label = getLabel(traitDef);
  const hasPercentiles = bulls.some((bull) => bull.percentiles[traitDef.key] !== undefined);
  return (
    <View ref={editorRef} style={styles.editor} onLayout={() => onLayout(editorRef.current)}>
      <View style={styles.header}>
        <AppText role="heading" variant="heading" style={styles.title}>
          {label}{' '}
          <AppText variant="detail" color="secondary">
            {[getTraitAbbreviation(traitDef), getUnit(traitDef)].filter(Boolean).join(',\u00a0')}
          </AppText>
        </AppText>
        <IconButton
          icon="close"
          size={20}
          color="secondary"
          label={t('filters.removeRange', { trait: label })}
          onPress={onRemove}
          style={styles.removeButton}
        />
      </View>
      <TraitHistogram bulls={bulls} traitDef={traitDef} range={range} />
      <BoundFields trait={trait} onChange={onChange} onFocus={() => onFocus(editorRef.current)} />
      {(hasPercentiles || input.maxPercentile !== null) && (
        <View
          role="group"
          aria-label={`${label}, ${t('filters.topOfBreed')}`}
          style={styles.percentiles}
        >
          <AppText variant="detail" color="secondary" style={styles.percentileLabel}>
            {t('filters.topOfBreed')}
          </AppText>
          {PERCENTILE_LIMITS.map((limit) => (
            <ChoiceChip
              key={limit}
              label={formatPercentile(limit)}
              isSelected={input.maxPercentile === limit}
              onPress={() =>
                onChange({ ...input, maxPercentile: input.maxPercentile === limit ? null : limit })
              }
            />
          ))}
        </View>
      )}
    </View>
  );
}

const useStyles = createThemedStyles((palette) => ({
  editor: { paddingBottom: SPACE.sm, borderBottomWidth: 1, borderBottomColor: palette.divider },
  header: { flexDirection: 'row', alignItems: 'center' },
  title: { flex: 1 },
  removeButton: { marginRight: -SPACE.md },
  percentiles: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: SPACE.xs,
    marginTop: SPACE.xs,
  },
  percentileLabel: { flexGrow: 1, flexBasis: 56 },
}));
