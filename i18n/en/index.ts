import { collection } from '@/i18n/en/collection';
import { common } from '@/i18n/en/common';
import { data } from '@/i18n/en/data';
import { browse, dex, lid, menu, search, speech } from '@/i18n/en/dex';
import { games } from '@/i18n/en/games';
import { plus } from '@/i18n/en/plus';
import { scan } from '@/i18n/en/scan';
import { credits, settings } from '@/i18n/en/settings';
import { sync } from '@/i18n/en/sync';

export const en = {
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
