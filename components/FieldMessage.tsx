import { type ReactElement, useEffect } from 'react';
import { AccessibilityInfo, type StyleProp, type TextStyle } from 'react-native';

import { AppText } from './AppText';

interface FieldMessageProps {
  hint?: string;
  /** Replaces `hint`. */
  error?: string;
  style?: StyleProp<TextStyle>;
}

/** The hint or the error below a field. */
export function FieldMessage({ hint, error, style }: FieldMessageProps): ReactElement | null {
  // Neither VoiceOver nor TalkBack announces a view because of its `alert` role.
  useEffect(() => {
    if (error) AccessibilityInfo.announceForAccessibility(error);
  }, [error]);

  const message = error ?? hint;
  if (!message) return null;
  return (
    <AppText
      variant="detail"
      color={error ? 'error' : 'secondary'}
      role={error ? 'alert' : undefined}
      style={style}
    >
      {message}
    </AppText>
  );
}
