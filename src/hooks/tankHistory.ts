import {
  useInfiniteQuery,
  type UseInfiniteQueryResult,
  useQuery,
  type UseQueryResult,
} from '@tanstack/react-query';

import { readHistoryPage, readLatestUndoableEntry } from '@/src/db/tanks/history';
import { readFills } from '@/src/db/tanks/tanks';
import type { HistoryEntry, NitrogenFill } from '@/src/domain/tanks/entities';
import type { ListedHistoryEntry } from '@/src/domain/tanks/history';

import { useDatabases } from './databases';
import { TANKS_KEY } from './tanks';

const HISTORY_KEY = [...TANKS_KEY, 'history'];
const UNDOABLE_ENTRY_KEY = [...TANKS_KEY, 'undoableEntry'];
const FILLS_KEY = [...TANKS_KEY, 'fills'];
const PAGE_SIZE = 100;

/** Loads the newest entries first, a page at a time. */
export function useTankHistory(tankId: string): UseInfiniteQueryResult<ListedHistoryEntry[]> {
  const { userDatabase } = useDatabases();
  return useInfiniteQuery({
    queryKey: [...HISTORY_KEY, tankId],
    queryFn: ({ pageParam }) =>
      readHistoryPage(userDatabase, tankId, { offset: pageParam, limit: PAGE_SIZE }),
    initialPageParam: 0,
    getNextPageParam: (page, _pages, offset) =>
      page.length === PAGE_SIZE ? offset + PAGE_SIZE : undefined,
    select: (data) => data.pages.flat(),
    // Reopening the screen would otherwise refetch every page that was scrolled through.
    gcTime: 0,
  });
}

export function useLatestUndoableEntry(tankId: string): UseQueryResult<HistoryEntry | null> {
  const { userDatabase } = useDatabases();
  return useQuery({
    queryKey: [...UNDOABLE_ENTRY_KEY, tankId],
    queryFn: () => readLatestUndoableEntry(userDatabase, tankId),
    gcTime: 0,
  });
}

export function useNitrogenFills(tankId: string): UseQueryResult<NitrogenFill[]> {
  const { userDatabase } = useDatabases();
  return useQuery({
    queryKey: [...FILLS_KEY, tankId],
    queryFn: () => readFills(userDatabase, tankId),
  });
}
