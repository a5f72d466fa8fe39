import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { type ColorRole, SPACE } from '@/constants/theme';

import { IconButton } from './IconButton';

interface MenuButtonProps {
  /** Defaults to "More actions". */
  label?: string;
  color?: ColorRole;
  onPress: () => void;
}

/** The overflow button at the trailing edge of a header or a row. */
export function MenuButton({ label, ...buttonProps }: MenuButtonProps): ReactElement {
  const { t } = useTranslation();
  return (
    <IconButton
      {...buttonProps}
      icon="dots-vertical"
      label={label ?? t('common.moreActions')}
      style={styles.button}
    />
  );
}

const styles = StyleSheet.create({
  button: { marginRight: -SPACE.md },
});
