import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';

import { AppList, useScrollResetRef } from '@/components/AppList';
import { NoticeBar } from '@/components/NoticeBar';
import { Section } from '@/components/Section';
import { SPACE } from '@/constants/theme';
import type { Rep } from '@/contract/reps';
import { type RepResult, searchReps } from '@/src/domain/repSearch';
import { useChosenRep } from '@/src/hooks/reps';
import type { Coordinates } from '@/src/services/location';

import { RepMap } from './RepMap';
import { RepRow } from './RepRow';

const NEAREST_PIN_COUNT = 5;

interface RepResultsProps {
  reps: Rep[];
  query: string;
  userCoordinates: Coordinates | null;
  /** Shown above the map. */
  notices: ReactNode;
  onRepPress: (repId: string) => void;
}

export function RepResults(props: RepResultsProps): ReactElement {
  const { reps, query, userCoordinates, notices, onRepPress } = props;
  const { t } = useTranslation();
  const chosenRepId = useChosenRep()?.id;
  // The map would push the results under the keyboard.
  const isKeyboardVisible = useKeyboardState((state) => state.isVisible);
  const { kind, results } = searchReps(reps, query, userCoordinates, chosenRepId);
  const mappedResults = kind === 'nearest' ? results.slice(0, NEAREST_PIN_COUNT) : results;

  const listRef = useScrollResetRef<RepResult>(JSON.stringify([query, userCoordinates]));

  return (
    <AppList
      ref={listRef}
      data={results}
      keyExtractor={({ rep }) => rep.id}
      renderItem={({ item }) => (
        <RepRow {...item} isChosen={item.rep.id === chosenRepId} onPress={onRepPress} />
      )}
      ListHeaderComponent={
        <View style={styles.header}>
          {notices}
          {kind === 'noMatch' && (
            <NoticeBar
              icon="map-search-outline"
              message={t('reps.noMatch', { query: query.trim() })}
            />
          )}
          {!isKeyboardVisible && (
            <RepMap
              reps={mappedResults.map(({ rep }) => rep)}
              userCoordinates={userCoordinates}
              onRepPress={onRepPress}
            />
          )}
          <Section title={t(`reps.headings.${kind}`)} detail={String(results.length)} />
        </View>
      }
      keyboardDismissMode="on-drag"
      keyboardShouldPersistTaps="handled"
    />
  );
}

const styles = StyleSheet.create({
  header: { gap: SPACE.md, paddingHorizontal: SPACE.lg },
});
