import type { RouteTable } from '../navigation/types';
import { NewsDetailScreen } from './news/NewsDetailScreen';
import { NewsScreen } from './news/NewsScreen';
import { RepDetailScreen } from './reps/RepDetailScreen';
import { RepLocatorScreen } from './reps/RepLocatorScreen';
import { SettingsScreen } from './settings/SettingsScreen';

declare module '../navigation/types' {
  interface RouteParams {
    News: undefined;
    NewsDetail: { newsId: string };
    /** With a `bullId`, texts and emails to a rep ask about that bull. */
    RepLocator: { bullId: string } | undefined;
    RepDetail: { repId: string; bullId?: string };
    Settings: undefined;
  }
}

export const MORE_ROUTES: RouteTable = {
  News: { component: NewsScreen },
  NewsDetail: { component: NewsDetailScreen },
  RepLocator: { component: RepLocatorScreen },
  RepDetail: { component: RepDetailScreen },
  Settings: { component: SettingsScreen },
};
