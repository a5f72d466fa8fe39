import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { SPACE } from '@/constants/theme';

import { Icon } from './Icon';
import { IconButton } from './IconButton';
import { TextField, type TextFieldProps } from './TextField';

const MAX_QUERY_LENGTH = 100;

export function SearchField(props: TextFieldProps): ReactElement {
  const { t } = useTranslation();
  return (
    <TextField
      autoCapitalize="none"
      autoCorrect={false}
      returnKeyType="search"
      maxLength={MAX_QUERY_LENGTH}
      leading={<Icon name="magnify" color="tertiary" />}
      trailing={
        props.value !== '' && (
          <IconButton
            icon="close-circle"
            size={18}
            color="tertiary"
            label={t('common.clearSearch')}
            onPress={() => props.onChangeText('')}
            style={styles.clearButton}
          />
        )
      }
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  clearButton: { marginHorizontal: -SPACE.md },
});
