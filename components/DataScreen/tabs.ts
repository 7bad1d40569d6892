import type { ReactElement } from 'react';

import { AbilitiesTab } from '@/components/DataScreen/AbilitiesTab';
import { EvolutionsTab } from '@/components/DataScreen/EvolutionsTab';
import { LocationsTab } from '@/components/DataScreen/LocationsTab';
import { MatchupsTab } from '@/components/DataScreen/MatchupsTab';
import { MovesTab } from '@/components/DataScreen/MovesTab';
import { StatsTab } from '@/components/DataScreen/StatsTab';
import type { Creature } from '@/types/creature';
import type { IconName } from '@/types/icon';

interface DataTab {
  name: 'stats' | 'abilities' | 'moves' | 'evolutions' | 'matchups' | 'locations';
  icon: IconName;
  Content: () => ReactElement;
  needsPlus?: boolean;
}

export const DATA_TABS: readonly DataTab[] = [
  { name: 'stats', icon: 'chart-bar', Content: StatsTab },
  { name: 'abilities', icon: 'star-four-points', Content: AbilitiesTab },
  { name: 'moves', icon: 'sword', Content: MovesTab },
  { name: 'evolutions', icon: 'sitemap', Content: EvolutionsTab },
  { name: 'matchups', icon: 'shield-half-full', Content: MatchupsTab },
  { name: 'locations', icon: 'map-marker', Content: LocationsTab, needsPlus: true },
];

export interface TabSelection {
  /** An index into `DATA_TABS`. */
  selectedIndex: number;
  onSelect: (index: number) => void;
}

export interface DataLayoutProps extends TabSelection {
  creature: Creature;
  /** Shows the next (1) or previous (-1) creature. */
  onStep: (step: 1 | -1) => void;
}
