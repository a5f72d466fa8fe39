import { CommonActions } from '@react-navigation/native';
import { useQueryClient } from '@tanstack/react-query';
import { useEffect, useEffectEvent } from 'react';

import type { PushMessage } from '@/contract/push';
import { useCatalog } from '@/src/hooks/catalog';
import { useAnnounceVersion } from '@/src/hooks/catalogVersion';
import { NEWS_REFRESH_KEY, useNews } from '@/src/hooks/news';
import { usePushRegistration } from '@/src/hooks/push';
import { useReps } from '@/src/hooks/reps';
import { useServices } from '@/src/services';

import { useAppNavigation } from '../navigation/types';

const OPEN_BULL_LIST_ACTION = CommonActions.navigate(
  'Tabs',
  { screen: 'bulls', params: { screen: 'Home', pop: true } },
  { pop: true },
);

/** Handles push messages and, from the first download on, keeps news and reps stored for offline use. */
export function usePushTasks(): void {
  const { push } = useServices();
  const navigation = useAppNavigation();
  const queryClient = useQueryClient();
  const announceVersion = useAnnounceVersion();
  const hasCatalog = Boolean(useCatalog().data);
  useNews({ isEnabled: hasCatalog });
  useReps({ isEnabled: hasCatalog });
  usePushRegistration();

  function applyMessage({ type, id }: PushMessage): void {
    if (type === 'data') announceVersion.mutate(id);
    else void queryClient.invalidateQueries({ queryKey: NEWS_REFRESH_KEY });
  }

  const handleMessage = useEffectEvent(applyMessage);
  const handleOpen = useEffectEvent((message: PushMessage) => {
    applyMessage(message);
    if (message.type === 'data') {
      if (hasCatalog) navigation.dispatch(OPEN_BULL_LIST_ACTION);
    } else if (message.id) {
      navigation.navigate('NewsDetail', { newsId: message.id });
    } else {
      navigation.navigate('News');
    }
  });

  useEffect(() => push.onMessage((message) => handleMessage(message)), [push]);
  useEffect(() => push.onOpen((message) => handleOpen(message)), [push]);
}
