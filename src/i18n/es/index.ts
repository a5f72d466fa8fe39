import { backup } from './backup';
import { breeding } from './breeding';
import { bulls } from './bulls';
import { catalog } from './catalog';
import { common } from './common';
import { compare } from './compare';
import { favorites } from './favorites';
import { filters } from './filters';
import { gestation } from './gestation';
import { media } from './media';
import { more } from './more';
import { news } from './news';
import { planner } from './planner';
import { recovery } from './recovery';
import { reps } from './reps';
import { searches } from './searches';
import { settings } from './settings';
import { tanks } from './tanks';

export const es = {
  backup,
  breeding,
  bulls,
  catalog,
  common,
  compare,
  favorites,
  filters,
  gestation,
  media,
  more,
  news,
  planner,
  recovery,
  reps,
  searches,
  settings,
  tanks,
};
