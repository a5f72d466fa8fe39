import type { ReactElement, ReactNode } from 'react';
import { type StyleProp, View, type ViewStyle } from 'react-native';

import { CORNER_RADIUS, SPACE } from '@/constants/theme';
import { createThemedStyles } from '@/src/hooks/theme';

import { AppText } from './AppText';
import { FieldMessage } from './FieldMessage';

export interface FieldProps {
  label?: string;
  hint?: string;
  /** Replaces `hint`. */
  error?: string;
  style?: StyleProp<ViewStyle>;
}

interface FieldFrameProps extends FieldProps {
  isFocused?: boolean;
  children: ReactNode;
}

/** The label, border and message shared by every form field. */
export function FieldFrame(props: FieldFrameProps): ReactElement {
  const { label, hint, error, style, isFocused, children } = props;
  const styles = useStyles();
  return (
    <View style={[styles.field, style]}>
      {label ? (
        <AppText variant="detail" color="secondary">
          {label}
        </AppText>
      ) : null}
      <View
        style={[styles.box, isFocused && styles.focused, error !== undefined && styles.invalid]}
      >
        {children}
      </View>
      <FieldMessage hint={hint} error={error} />
    </View>
  );
}

const useStyles = createThemedStyles((palette) => ({
  field: { gap: SPACE.xs },
  box: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.sm,
    paddingHorizontal: SPACE.md,
    borderWidth: 1,
    borderColor: palette.outline,
    borderRadius: CORNER_RADIUS.input,
    backgroundColor: palette.background,
  },
  focused: { borderColor: palette.primary },
  invalid: { borderColor: palette.error },
}));
