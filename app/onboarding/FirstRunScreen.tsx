import { Image } from 'expo-image';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, useWindowDimensions, View } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';

import { AppText } from '@/components/AppText';
import { CatalogDownloadPanel } from '@/components/CatalogDownloadPanel';
import { LanguagePicker } from '@/components/LanguagePicker';
import { LogoMark } from '@/components/LogoMark';
import { PillButton } from '@/components/PillButton';
import { CORNER_RADIUS, PHOTO_ASPECT_RATIO, SPACE } from '@/constants/theme';
import { useSkipFirstRun } from '@/src/hooks/settings';
import { createThemedStyles, usePalette } from '@/src/hooks/theme';

import { useOpenImport } from '../more/backup/useOpenImport';

// Below this `height / fontScale`, the picture would push the language picker out of view.
const MIN_HEIGHT_FOR_PICTURE = 700;

export function FirstRunScreen(): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const palette = usePalette();
  const { height, fontScale } = useWindowDimensions();
  const skipFirstRun = useSkipFirstRun();
  const openImport = useOpenImport();
  return (
    <SafeAreaView style={styles.screen}>
      <ScrollView contentContainerStyle={styles.content}>
        <View style={styles.brand}>
          <LogoMark size={36} color={palette.primary} />
          <AppText variant="title" style={styles.appName}>
            {t('catalog.appName')}
          </AppText>
          <PillButton
            variant="link"
            label={t('catalog.firstRun.restore')}
            accessibilityLabel={t('backup.restore')}
            onPress={openImport}
          />
        </View>
        {height / fontScale >= MIN_HEIGHT_FOR_PICTURE && (
          <Image source={require('@/assets/first-run.jpg')} style={styles.picture} />
        )}
        <View style={styles.introduction}>
          <AppText role="heading" variant="result">
            {t('catalog.firstRun.headline')}
          </AppText>
          <AppText color="secondary">{t('catalog.firstRun.summary')}</AppText>
        </View>
        <LanguagePicker />
      </ScrollView>
      <View style={styles.footer}>
        <CatalogDownloadPanel startLabel={t('catalog.download')} />
        <PillButton
          variant="link"
          label={t('catalog.firstRun.skip')}
          onPress={skipFirstRun.mutate}
        />
      </View>
    </SafeAreaView>
  );
}

const useStyles = createThemedStyles((palette) => ({
  screen: { flex: 1, backgroundColor: palette.background },
  content: { gap: SPACE.lg, padding: SPACE.lg, paddingTop: SPACE.xs },
  brand: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: SPACE.sm },
  appName: { flexGrow: 1 },
  picture: { width: '100%', aspectRatio: PHOTO_ASPECT_RATIO, borderRadius: CORNER_RADIUS.hero },
  introduction: { gap: SPACE.xs },
  footer: { gap: SPACE.xs, paddingHorizontal: SPACE.lg, paddingVertical: SPACE.sm },
}));
