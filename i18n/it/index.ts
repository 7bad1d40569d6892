import { collection } from '@/i18n/it/collection';
import { common } from '@/i18n/it/common';
import { data } from '@/i18n/it/data';
import { browse, dex, lid, menu, search, speech } from '@/i18n/it/dex';
import { games } from '@/i18n/it/games';
import { plus } from '@/i18n/it/plus';
import { scan } from '@/i18n/it/scan';
import { credits, settings } from '@/i18n/it/settings';
import { sync } from '@/i18n/it/sync';

export const it = {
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
