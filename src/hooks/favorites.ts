import { type UseMutationResult, useQuery, type UseQueryResult } from '@tanstack/react-query';

import type { Bull } from '@/contract/catalog';
import {
  deleteFavorite,
  insertFavorite,
  readFavorites,
  updateFavoriteNote,
} from '@/src/db/favorites';
import { createFavorite, type Favorite } from '@/src/domain/favorites';

import { useDatabases } from './databases';
import { useUserDataMutation } from './userDataMutation';

const FAVORITES_KEY = ['favorites'];

function useFavoritesQuery<Data = Favorite[]>(
  select?: (favorites: Favorite[]) => Data,
): UseQueryResult<Data> {
  const { userDatabase } = useDatabases();
  return useQuery({ queryKey: FAVORITES_KEY, queryFn: () => readFavorites(userDatabase), select });
}

export function useFavorites(): UseQueryResult<Favorite[]> {
  return useFavoritesQuery();
}

/** Re-renders only when the favorite of `bullId` changes. */
export function useFavorite(bullId: string): Favorite | undefined {
  return useFavoritesQuery((favorites) => favorites.find((other) => other.bullId === bullId)).data;
}

export function useFavoriteBullIds(): ReadonlySet<string> {
  return new Set(useFavorites().data?.map((favorite) => favorite.bullId));
}

export function useAddFavorite(): UseMutationResult<void, Error, Bull> {
  return useUserDataMutation(FAVORITES_KEY, (transaction, bull) =>
    insertFavorite(transaction, createFavorite(bull, new Date())),
  );
}

/** The mutation takes a `bullId`. */
export function useDeleteFavorite(): UseMutationResult<void, Error, string> {
  return useUserDataMutation(FAVORITES_KEY, deleteFavorite);
}

type NoteChange = Pick<Favorite, 'bullId' | 'note'>;

export function useSaveFavoriteNote(): UseMutationResult<void, Error, NoteChange> {
  return useUserDataMutation(FAVORITES_KEY, (transaction, { bullId, note }) =>
    updateFavoriteNote(transaction, bullId, note),
  );
}
