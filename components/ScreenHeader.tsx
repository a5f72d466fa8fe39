import { useNavigation, useNavigationState, useRoute } from '@react-navigation/native';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { SPACE } from '@/constants/theme';
import { createThemedStyles } from '@/src/hooks/theme';

import { AppText } from './AppText';
import { IconButton } from './IconButton';

export interface ScreenHeaderProps {
  title: string;
  subtitle?: string;
  /** Icon buttons or one compact button. */
  headerActions?: ReactNode;
}

export function ScreenHeader({ title, subtitle, headerActions }: ScreenHeaderProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const navigation = useNavigation();
  const route = useRoute();
  const isFirstInStack = useNavigationState((state) => state.routes[0]?.key === route.key);
  return (
    <View style={styles.header}>
      {!isFirstInStack && (
        <IconButton
          icon="chevron-left"
          size={30}
          label={t('common.back')}
          onPress={navigation.goBack}
          style={styles.backButton}
        />
      )}
      <View style={styles.titles}>
        <AppText role="heading" variant="title" numberOfLines={2}>
          {title}
        </AppText>
        {subtitle ? (
          <AppText variant="detail" color="secondary" numberOfLines={2} maxFontSizeMultiplier={1.5}>
            {subtitle}
          </AppText>
        ) : null}
      </View>
      {headerActions}
    </View>
  );
}

const useStyles = createThemedStyles((palette) => ({
  header: {
    minHeight: 66,
    flexDirection: 'row',
    alignItems: 'center',
    paddingHorizontal: SPACE.lg,
    paddingVertical: SPACE.sm,
    borderBottomWidth: 1,
    borderBottomColor: palette.divider,
  },
  backButton: { marginLeft: -SPACE.lg, marginRight: -SPACE.xs },
  titles: { flex: 1, paddingRight: SPACE.sm },
}));
