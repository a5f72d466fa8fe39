import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, StyleSheet, View } from 'react-native';

import { EmptyState } from '@/components/EmptyState';
import { PillButton } from '@/components/PillButton';
import { ScreenFrame } from '@/components/ScreenFrame';
import { SearchField } from '@/components/SearchField';
import { SPACE } from '@/constants/theme';
import { useBull } from '@/src/hooks/catalog';
import { useLocationRequest, useReps } from '@/src/hooks/reps';

import { LocationNotice } from './LocationNotice';
import { RepResults } from './RepResults';
import { type ScreenProps, useAppNavigation } from '../../navigation/types';
import { OfflineNotice } from '../OfflineNotice';
import { ResourcePlaceholder } from '../ResourcePlaceholder';

export function RepLocatorScreen({ route }: ScreenProps<'RepLocator'>): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const bull = useBull(route.params?.bullId ?? null);
  const reps = useReps();
  const locationRequest = useLocationRequest();
  const [query, setQuery] = useState('');
  const location = locationRequest.data;
  const header = {
    title: t('reps.title'),
    subtitle: bull ? t('reps.ask.topic', { bull: bull.name }) : t('reps.subtitle'),
  };

  if (!reps.body?.length) {
    return (
      <ScreenFrame {...header}>
        <ResourcePlaceholder resource={reps} offlineMessage={t('reps.offline')}>
          <EmptyState
            icon="account-search-outline"
            title={t('reps.empty.title')}
            message={t('reps.empty.message')}
          >
            <PillButton variant="outlined" label={t('more.checkAgain')} onPress={reps.refetch} />
          </EmptyState>
        </ResourcePlaceholder>
      </ScreenFrame>
    );
  }

  const requestLocation = (): void => {
    Keyboard.dismiss();
    locationRequest.mutate();
  };
  const canRequestLocation = query === '' && (!location || location.status === 'unavailable');
  const locationButton = (
    <PillButton
      icon="crosshairs-gps"
      label={t('reps.location.request')}
      isBusy={locationRequest.isPending}
      onPress={requestLocation}
    />
  );

  return (
    <ScreenFrame {...header} isScrollable={false} footer={canRequestLocation && locationButton}>
      <View style={styles.search}>
        <SearchField
          aria-label={t('reps.searchPlaceholder')}
          placeholder={t('reps.searchPlaceholder')}
          value={query}
          onChangeText={setQuery}
        />
      </View>
      <RepResults
        reps={reps.body}
        query={query}
        userCoordinates={query === '' && location?.status === 'found' ? location.coordinates : null}
        notices={
          <>
            <OfflineNotice resource={reps} />
            {query === '' && (
              <LocationNotice status={location?.status} onOpenSettings={locationRequest.reset} />
            )}
          </>
        }
        onRepPress={(repId) => navigation.navigate('RepDetail', { repId, bullId: bull?.id })}
      />
    </ScreenFrame>
  );
}

const styles = StyleSheet.create({
  search: { paddingHorizontal: SPACE.lg, paddingVertical: SPACE.md },
});
