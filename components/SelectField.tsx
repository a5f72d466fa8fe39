import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, StyleSheet } from 'react-native';

import { MIN_TOUCH_SIZE, SPACE } from '@/constants/theme';

import { AppText } from './AppText';
import { FieldFrame, type FieldProps } from './FieldFrame';
import { Icon, type IconName } from './Icon';
import { IconButton } from './IconButton';
import { Touchable } from './Touchable';

export interface SelectFieldProps extends FieldProps {
  label: string;
  value: string | null;
  placeholder?: string;
  icon?: IconName;
  onPress: () => void;
  /** Adds a clear button while there is a value. */
  onClear?: () => void;
}

/** A field whose value is chosen in a sheet or a picker. */
export function SelectField(props: SelectFieldProps): ReactElement {
  const { value, placeholder, icon = 'chevron-down', onPress, onClear, ...fieldProps } = props;
  const { t } = useTranslation();
  const isClearable = onClear !== undefined && value !== null;
  return (
    <FieldFrame {...fieldProps}>
      <Touchable
        aria-label={fieldProps.label}
        aria-valuetext={value ?? placeholder}
        style={styles.button}
        onPress={() => {
          Keyboard.dismiss();
          onPress();
        }}
      >
        <AppText color={value === null ? 'tertiary' : 'primary'} style={styles.value}>
          {value ?? placeholder}
        </AppText>
        {!isClearable && <Icon name={icon} size={20} color="secondary" />}
      </Touchable>
      {isClearable && (
        <IconButton
          icon="close"
          size={20}
          color="secondary"
          label={t('common.clearField', { label: fieldProps.label })}
          onPress={onClear}
          style={styles.clearButton}
        />
      )}
    </FieldFrame>
  );
}

const styles = StyleSheet.create({
  button: {
    flex: 1,
    minHeight: MIN_TOUCH_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.sm,
  },
  value: { flex: 1, paddingVertical: SPACE.xs },
  clearButton: { marginRight: -SPACE.md },
});
