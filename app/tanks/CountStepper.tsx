import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { AppTextInput } from '@/components/AppTextInput';
import { FieldMessage } from '@/components/FieldMessage';
import { IconButton } from '@/components/IconButton';
import { CORNER_RADIUS, SPACE, TYPEFACE } from '@/constants/theme';
import { parseCount } from '@/src/domain/tanks/forms';
import { playHaptic } from '@/src/hooks/haptics';
import { createThemedStyles } from '@/src/hooks/theme';

const MAX_TEXT_LENGTH = 6;
/** Multiplied by `fontScale`. Below this label width, the controls wrap to the next line. */
const MIN_LABEL_WIDTH = 116;

interface CountStepperProps {
  label: string;
  value: string;
  /** Limits the buttons only. The caller validates typed text and passes `error`. */
  range: { min: number; max: number };
  hint?: string;
  /** Replaces `hint`. */
  error?: string;
  /** Fills a sheet with buttons sized for gloves, instead of one row of a form. */
  isLarge?: boolean;
  onChange: (value: string) => void;
}

/** A whole number that can be stepped or typed. */
export function CountStepper(props: CountStepperProps): ReactElement {
  const { label, value, range, hint, error, isLarge = false, onChange } = props;
  const { t } = useTranslation();
  const styles = useStyles();
  const { fontScale } = useWindowDimensions();

  const renderButton = (step: 1 | -1): ReactElement => (
    <IconButton
      icon={step === 1 ? 'plus' : 'minus'}
      size={isLarge ? 32 : 22}
      label={t(step === 1 ? 'tanks.stepper.increase' : 'tanks.stepper.decrease', { label })}
      style={[styles.button, isLarge && styles.largeButton]}
      onPress={() => {
        const count = (parseCount(value) ?? 0) + step;
        const allowedCount = Math.min(range.max, Math.max(range.min, count));
        playHaptic(allowedCount === count ? 'selection' : 'error');
        onChange(String(allowedCount));
      }}
    />
  );

  return (
    <View style={styles.field}>
      <View style={[styles.row, isLarge && styles.largeRow]}>
        {!isLarge && (
          <AppText
            variant="bodyMedium"
            style={[styles.label, { flexBasis: MIN_LABEL_WIDTH * fontScale }]}
          >
            {label}
          </AppText>
        )}
        <View style={styles.controls}>
          {renderButton(-1)}
          <View style={[styles.inputFrame, isLarge && styles.largeInputFrame]}>
            <AppTextInput
              aria-label={label}
              value={value}
              onChangeText={onChange}
              keyboardType="number-pad"
              selectTextOnFocus
              maxLength={MAX_TEXT_LENGTH}
              maxFontSizeMultiplier={1.1}
              style={[styles.input, isLarge && styles.largeInput, !!error && styles.invalidInput]}
            />
          </View>
          {renderButton(1)}
        </View>
      </View>
      <FieldMessage hint={hint} error={error} style={isLarge && styles.largeMessage} />
    </View>
  );
}

const useStyles = createThemedStyles((palette) => ({
  field: { gap: SPACE.sm },
  row: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center' },
  controls: { flexDirection: 'row', alignItems: 'center' },
  largeRow: { justifyContent: 'center', paddingTop: SPACE.md },
  label: { flexGrow: 1, flexShrink: 1, paddingRight: SPACE.sm },
  button: {
    borderRadius: CORNER_RADIUS.full,
    borderWidth: 1,
    borderColor: palette.outline,
    backgroundColor: palette.surface,
  },
  largeButton: { width: 76, height: 76 },
  inputFrame: { width: 72, flexDirection: 'row' },
  largeInputFrame: { width: 136 },
  input: { fontFamily: TYPEFACE.semibold, fontSize: 22, textAlign: 'center' },
  largeInput: { minHeight: 76, fontSize: 48 },
  invalidInput: { color: palette.error },
  largeMessage: { textAlign: 'center' },
}));
