import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { ChoiceChip } from '@/components/ChoiceChip';
import { TextField } from '@/components/TextField';
import { SPACE } from '@/constants/theme';
import {
  MAX_CANE_LENGTH,
  MAX_CANISTER_COUNT,
  type StrawLocation,
  type Tank,
} from '@/src/domain/tanks/entities';
import { playHaptic } from '@/src/hooks/haptics';

const CANISTERS = Array.from({ length: MAX_CANISTER_COUNT }, (_, index) => index + 1);

interface LocationFieldsProps {
  /** With only one, the choice of tank is hidden. */
  tanks: Tank[];
  value: StrawLocation;
  error?: string;
  onChange: (value: StrawLocation) => void;
}

export function LocationFields(props: LocationFieldsProps): ReactElement {
  const { tanks, value, error, onChange } = props;
  const { t } = useTranslation();
  const tank = tanks.find(({ id }) => id === value.tankId);
  const selectOption = (changes: Partial<StrawLocation>): void => {
    playHaptic('selection');
    onChange({ ...value, ...changes });
  };

  return (
    <>
      {tanks.length > 1 && (
        <OptionGroup label={t('tanks.fields.tank')}>
          {tanks.map(({ id, name }) => (
            <ChoiceChip
              key={id}
              role="radio"
              label={name}
              isLarge
              isSelected={id === value.tankId}
              onPress={() => selectOption({ tankId: id })}
              style={styles.tank}
            />
          ))}
        </OptionGroup>
      )}
      <OptionGroup
        label={t('tanks.fields.canister')}
        hint={
          tank && value.canister > tank.canisterCount
            ? t('tanks.fields.canisterRaised', { tank: tank.name, canister: value.canister })
            : undefined
        }
      >
        {CANISTERS.map((canister) => (
          <ChoiceChip
            key={canister}
            role="radio"
            label={String(canister)}
            isLarge
            isSelected={canister === value.canister}
            onPress={() => selectOption({ canister })}
            style={styles.canister}
          />
        ))}
      </OptionGroup>
      <TextField
        label={t('tanks.fields.cane')}
        placeholder={t('tanks.fields.canePlaceholder')}
        autoCapitalize="characters"
        autoCorrect={false}
        maxLength={MAX_CANE_LENGTH}
        value={value.cane}
        error={error}
        onChangeText={(cane) => onChange({ ...value, cane })}
      />
    </>
  );
}

interface OptionGroupProps {
  label: string;
  hint?: string;
  children: ReactElement[];
}

function OptionGroup({ label, hint, children }: OptionGroupProps): ReactElement {
  return (
    <View style={styles.group}>
      <AppText variant="detail" color="secondary">
        {label}
      </AppText>
      <View role="radiogroup" aria-label={label} style={styles.options}>
        {children}
      </View>
      {hint !== undefined && (
        <AppText variant="detail" color="secondary">
          {hint}
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  group: { gap: SPACE.xs },
  options: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACE.sm },
  tank: { flexGrow: 1, maxWidth: '100%' },
  // Five to a row at any screen width.
  canister: { flexGrow: 1, flexBasis: '17%' },
});
