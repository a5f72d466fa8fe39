import { hideAsync as hideSplashScreen } from 'expo-splash-screen';
import { StatusBar } from 'expo-status-bar';
import { type ReactElement, useEffect, useState } from 'react';
import type { FallbackProps } from 'react-error-boundary';
import { useTranslation } from 'react-i18next';
import { ScrollView, useColorScheme } from 'react-native';
import { ThemeProvider } from 'react-native-paper';
import { SafeAreaView } from 'react-native-safe-area-context';

import { EmptyState } from '@/components/EmptyState';
import type { IconName } from '@/components/Icon';
import { NoticeBar } from '@/components/NoticeBar';
import { PillButton } from '@/components/PillButton';
import { PAPER_THEMES } from '@/constants/paperTheme';
import { SPACE } from '@/constants/theme';
import { isDiskFullError } from '@/src/domain/storageErrors';
import { getUserDataFailure } from '@/src/hooks/databases';
import { createThemedStyles } from '@/src/hooks/theme';
import { useServices } from '@/src/services';
import { useRecoveryStore } from '@/src/stores/recovery';

const ICONS = {
  corrupt: 'database-alert-outline',
  newerVersion: 'update',
  diskFull: 'harddisk',
  crash: 'alert-circle-outline',
} satisfies Record<string, IconName>;

/** Replaces the app after a render error or a failed launch, so it reads no stored setting. */
export function RecoveryScreen(props: FallbackProps): ReactElement {
  const colorScheme = useColorScheme() === 'dark' ? 'dark' : 'light';
  useEffect(() => void hideSplashScreen(), []);
  return (
    <ThemeProvider theme={PAPER_THEMES[colorScheme]}>
      <StatusBar style="auto" />
      <RecoveryMessage {...props} />
    </ThemeProvider>
  );
}

function RecoveryMessage({ error, resetErrorBoundary }: FallbackProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const { sharing } = useServices();
  const cause = getUserDataFailure(error) ?? (isDiskFullError(error) ? 'diskFull' : 'crash');
  const title = t(`recovery.${cause}.title`);
  return (
    <SafeAreaView style={styles.screen}>
      <ScrollView contentContainerStyle={styles.content}>
        <EmptyState icon={ICONS[cause]} title={title} message={t(`recovery.${cause}.message`)}>
          {cause === 'corrupt' ? (
            <CorruptDataActions onRestart={resetErrorBoundary} />
          ) : (
            <PillButton label={t('recovery.restart')} onPress={resetErrorBoundary} />
          )}
          <PillButton
            variant="link"
            label={t('recovery.shareDetails')}
            onPress={() => sharing.shareText({ title, message: String(error) })}
          />
        </EmptyState>
      </ScrollView>
    </SafeAreaView>
  );
}

function CorruptDataActions({ onRestart }: { onRestart: () => void }): ReactElement {
  const { t } = useTranslation();
  const { database } = useServices();
  const [status, setStatus] = useState<'idle' | 'archiving' | 'failed'>('idle');

  const archiveAndRestart = (isRestoreRequested: boolean): void => {
    setStatus('archiving');
    useRecoveryStore.setState({ isRestoreRequested });
    database.archiveUserFile().then(onRestart, () => setStatus('failed'));
  };

  const isDisabled = status === 'archiving';
  return (
    <>
      {status === 'failed' && (
        <NoticeBar isError icon="alert-circle-outline" message={t('recovery.archiveFailed')} />
      )}
      <PillButton
        icon="backup-restore"
        label={t('recovery.restore')}
        isDisabled={isDisabled}
        onPress={() => archiveAndRestart(true)}
      />
      <PillButton
        variant="outlined"
        label={t('recovery.startEmpty')}
        isDisabled={isDisabled}
        onPress={() => archiveAndRestart(false)}
      />
    </>
  );
}

const useStyles = createThemedStyles((palette) => ({
  screen: { flex: 1, backgroundColor: palette.background },
  content: { flexGrow: 1, padding: SPACE.sm },
}));
