import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform, StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { FieldMessage } from '@/components/FieldMessage';
import { TextField } from '@/components/TextField';
import { SPACE, TYPEFACE } from '@/constants/theme';
import { BOUND_NAMES, isDecimalPrefix, type RangeInput } from '@/src/domain/rangeInput';
import type { BoundName } from '@/src/domain/traitRange';
import { useTraitFormatter } from '@/src/hooks/traitFormatter';

import type { OpenTrait } from './useFilterDraft';

const MAX_BOUND_LENGTH = 10;
// The iOS numeric keypads have no minus sign.
const SIGNED_KEYBOARD_TYPE = Platform.OS === 'ios' ? 'numbers-and-punctuation' : 'numeric';

interface BoundFieldsProps {
  trait: OpenTrait;
  onChange: (input: RangeInput) => void;
  onFocus: () => void;
}

export function BoundFields({ trait, onChange, onFocus }: BoundFieldsProps): ReactElement {
  const { traitDef, input, error } = trait;
  const { t } = useTranslation();
  const { getLabel } = useTraitFormatter();
  const [focusedName, setFocusedName] = useState<BoundName | null>(null);

  // A lone minus sign is not an error while the user is still typing the number.
  const invalidNames = (error?.boundNames ?? []).filter(
    (boundName) => boundName !== focusedName || !isDecimalPrefix(input[boundName].text),
  );
  return (
    <View style={styles.container}>
      <View style={styles.fields}>
        {BOUND_NAMES.map((boundName) => (
          <TextField
            key={boundName}
            aria-label={t(`filters.boundLabels.${boundName}`, { trait: getLabel(traitDef) })}
            leading={
              <AppText variant="detail" color="secondary" maxFontSizeMultiplier={1.3}>
                {t(`filters.bounds.${boundName}`)}
              </AppText>
            }
            placeholder={t('filters.anyValue')}
            value={input[boundName].text}
            // An empty error marks the border; both fields share the message below.
            error={invalidNames.includes(boundName) ? '' : undefined}
            keyboardType={SIGNED_KEYBOARD_TYPE}
            returnKeyType="done"
            autoCorrect={false}
            maxLength={MAX_BOUND_LENGTH}
            style={styles.field}
            inputStyle={[styles.input, input[boundName].text !== '' && styles.filledInput]}
            onChangeText={(text) => onChange({ ...input, [boundName]: { text } })}
            onFocus={() => {
              setFocusedName(boundName);
              onFocus();
            }}
            onBlur={() => setFocusedName((name) => (name === boundName ? null : name))}
          />
        ))}
      </View>
      {error && invalidNames.length > 0 && (
        <FieldMessage error={t(`filters.errors.${error.reason}`)} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { gap: SPACE.xs, marginTop: SPACE.sm },
  fields: { flexDirection: 'row', gap: SPACE.sm },
  field: { flex: 1 },
  input: { textAlign: 'right' },
  filledInput: { fontFamily: TYPEFACE.semibold },
});
