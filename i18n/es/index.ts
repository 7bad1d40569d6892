import { collection } from '@/i18n/es/collection';
import { common } from '@/i18n/es/common';
import { data } from '@/i18n/es/data';
import { browse, dex, lid, menu, search, speech } from '@/i18n/es/dex';
import { games } from '@/i18n/es/games';
import { plus } from '@/i18n/es/plus';
import { scan } from '@/i18n/es/scan';
import { credits, settings } from '@/i18n/es/settings';
import { sync } from '@/i18n/es/sync';

export const es = {
  browse,
  collection,
  common,
  credits,
  data,
  dex,
  games,
  lid,
  menu,
  plus,
  scan,
  search,
  settings,
  speech,
  sync,
};
