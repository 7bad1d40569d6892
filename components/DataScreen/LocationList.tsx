import { useMemo, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { GameHeader } from '@/components/DataScreen/GameHeader';
import { LocationRow } from '@/components/DataScreen/LocationRow';
import { TabCaption } from '@/components/DataScreen/TabCaption';
import { IncrementalList } from '@/components/ui/IncrementalList';
import type { GameContent, LocationContent } from '@/domain/dataTabs';
import { useSheetContentStyle } from '@/hooks/useSheetContentStyle';
import { spacing } from '@/theme/metrics';

type ListItem = { key: string } & (
  | { kind: 'game'; game: GameContent; isExpanded: boolean }
  | { kind: 'location'; location: LocationContent; isLast: boolean }
);

/** The newest games start expanded until their rows exceed this count, so that the list of games stays in view. */
const MAX_INITIAL_ROW_COUNT = 6;

function getInitiallyExpandedSlugs(games: readonly GameContent[]): string[] {
  const slugs: string[] = [];
  let rowCount = 0;
  for (const { gameSlug, locations } of games) {
    rowCount += locations.length;
    if (rowCount > MAX_INITIAL_ROW_COUNT) break;
    slugs.push(gameSlug);
  }
  return slugs;
}

function listItems(games: readonly GameContent[], expandedSlugs: readonly string[]): ListItem[] {
  return games.flatMap((game): ListItem[] => {
    const isExpanded = expandedSlugs.includes(game.gameSlug);
    const locationItems = (isExpanded ? game.locations : []).map((location, index, { length }): ListItem => ({
      kind: 'location',
      key: `${game.gameSlug}:${index}`,
      location,
      isLast: index === length - 1,
    }));
    return [{ kind: 'game', key: game.gameSlug, game, isExpanded }, ...locationItems];
  });
}

/** A virtualised list of locations under one collapsible header per game. */
export function LocationList({ games }: { games: readonly GameContent[] }): ReactElement {
  const { t } = useTranslation();
  const contentStyle = useSheetContentStyle();
  const [expandedSlugs, setExpandedSlugs] = useState(() => getInitiallyExpandedSlugs(games));
  const items = useMemo(() => listItems(games, expandedSlugs), [games, expandedSlugs]);

  function handleToggle(gameSlug: string): void {
    setExpandedSlugs((slugs) =>
      slugs.includes(gameSlug) ? slugs.filter((slug) => slug !== gameSlug) : [...slugs, gameSlug],
    );
  }

  return (
    <IncrementalList
      data={items}
      keyExtractor={(item) => item.key}
      getItemType={(item) => item.kind}
      renderItem={({ item }) =>
        item.kind === 'game' ? (
          <GameHeader game={item.game} isExpanded={item.isExpanded} onPress={() => handleToggle(item.game.gameSlug)} />
        ) : (
          <LocationRow location={item.location} isLast={item.isLast} />
        )
      }
      ListHeaderComponent={<TabCaption text={t('data.locations.coverage')} />}
      ListHeaderComponentStyle={styles.caption}
      contentContainerStyle={contentStyle}
    />
  );
}

const styles = StyleSheet.create({
  caption: { paddingBottom: spacing.xs },
});
