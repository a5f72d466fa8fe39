import {
  useMutation,
  type UseMutationResult,
  useQuery,
  useQueryClient,
  type UseQueryResult,
} from '@tanstack/react-query';

import type { Bull } from '@/contract/catalog';
import {
  deleteFavorite,
  insertFavorite,
  readFavorites,
  updateFavoriteNote,
} from '@/src/db/favorites';
import { createFavorite, type Favorite } from '@/src/domain/favorites';
import type { SqlExecutor } from '@/src/services/database';

import { useDatabases } from './databases';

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

function useFavoriteMutation<Variables>(
  write: (transaction: SqlExecutor, variables: Variables) => Promise<void>,
): UseMutationResult<void, Error, Variables> {
  const { userDatabase } = useDatabases();
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: (variables) =>
      userDatabase.runTransaction((transaction) => write(transaction, variables)),
    onSuccess: () => queryClient.invalidateQueries({ queryKey: FAVORITES_KEY }),
  });
}

export function useAddFavorite(): UseMutationResult<void, Error, Bull> {
  return useFavoriteMutation((transaction, bull) =>
    insertFavorite(transaction, createFavorite(bull, new Date())),
  );
}

/** The mutation takes a `bullId`. */
export function useDeleteFavorite(): UseMutationResult<void, Error, string> {
  return useFavoriteMutation(deleteFavorite);
}

type NoteChange = Pick<Favorite, 'bullId' | 'note'>;

export function useSaveFavoriteNote(): UseMutationResult<void, Error, NoteChange> {
  return useFavoriteMutation((transaction, { bullId, note }) =>
    updateFavoriteNote(transaction, bullId, note),
  );
}
