import { useDeferredValue, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { getCreature } from '@/catalog/creatures';
import { PlusGate } from '@/components/PlusScreen/PlusGate';
import { MatchupTable } from '@/components/TeamScreen/MatchupTable';
import { SharedMatchups } from '@/components/TeamScreen/SharedMatchups';
import { TeamSlots } from '@/components/TeamScreen/TeamSlots';
import { ColumnPair } from '@/components/ui/ColumnPair';
import { CreaturePicker } from '@/components/ui/CreaturePicker';
import { EmptyState } from '@/components/ui/EmptyState';
import { IconButton } from '@/components/ui/IconButton';
import { SheetScreen } from '@/components/ui/SheetScreen';
import { SheetScrollView } from '@/components/ui/SheetScrollView';
import { getTeamMatchups } from '@/domain/teamAnalysis';
import { useAppDispatch, useAppSelector } from '@/hooks/useAppStore';
import { selectTeam } from '@/redux/collection/slice';
import { removeTeamMembers, setTeamSlot } from '@/redux/collection/thunks';

export function TeamScreen(): ReactElement {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const team = useDeferredValue(useAppSelector(selectTeam));
  const [editedSlot, setEditedSlot] = useState<number | null>(null);
  const members = team.filter((creatureId) => creatureId !== null).map(getCreature);
  const matchups = getTeamMatchups(members);
  const hasMembers = members.length > 0;

  function handleSelect(slot: number, creatureId: number): void {
    setEditedSlot(null);
    void dispatch(setTeamSlot(slot, creatureId));
  }

  const clearButton = (
    <IconButton
      icon="delete-sweep"
      accessibilityLabel={t('collection.team.clear')}
      onPress={() => void dispatch(removeTeamMembers())}
    />
  );
  const overview = (
    <>
      <TeamSlots team={team} onEdit={setEditedSlot} onRemove={(slot) => void dispatch(removeTeamMembers(slot))} />
      {hasMembers && <SharedMatchups matchups={matchups} />}
    </>
  );
  const analysis = hasMembers ? (
    <MatchupTable matchups={matchups} members={members} />
  ) : (
    <EmptyState
      picture="shield-half-full"
      title={t('collection.team.emptyTitle')}
      message={t('collection.team.emptyMessage')}
      action={{ text: t('collection.team.emptyAction'), onPress: () => setEditedSlot(1) }}
    />
  );

  return (
    <PlusGate feature="team" title={t('menu.team')}>
      <SheetScreen title={t('menu.team')} actions={hasMembers && clearButton}>
        <SheetScrollView>
          <ColumnPair first={overview} second={analysis} />
        </SheetScrollView>
      </SheetScreen>
      {editedSlot !== null && (
        <CreaturePicker
          title={t('collection.team.pickerTitle')}
          onSelect={(creatureId) => handleSelect(editedSlot, creatureId)}
          onClose={() => setEditedSlot(null)}
        />
      )}
    </PlusGate>
  );
}
