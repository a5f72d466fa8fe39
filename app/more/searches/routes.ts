import { SavedSearchesScreen } from './SavedSearchesScreen';
import type { RouteTable } from '../../navigation/types';

declare module '../../navigation/types' {
  interface RouteParams {
    SavedSearches: undefined;
  }
}

export const SAVED_SEARCH_ROUTES: RouteTable = {
  SavedSearches: { component: SavedSearchesScreen },
};
