import { EDIT_STAMP_SQL } from '@/db/editStamp';
import { TEAM_SIZE } from '@/domain/collection';
import type { SqlDatabase } from '@/services/sqlDatabase';
import type { Team, TeamSlotEdit } from '@/types/collection';

export async function writeTeamSlot(connection: SqlDatabase, edit: TeamSlotEdit, now: string): Promise<void> {
  await connection.runAsync(
    `INSERT INTO teamSlots (slot, creatureId, updatedAt, deleted, isPending) VALUES (?, ?, ?, ?, 1)
     ON CONFLICT DO UPDATE SET creatureId = excluded.creatureId, ${EDIT_STAMP_SQL}`,
    [edit.slot, edit.creatureId, now, Number(edit.creatureId === null)],
  );
}

export async function readTeam(connection: SqlDatabase): Promise<Team> {
  const rows = await connection.getAllAsync<{ slot: number; creatureId: number | null }>(
    'SELECT slot, creatureId FROM teamSlots WHERE NOT deleted',
    [],
  );
  return Array.from(
    { length: TEAM_SIZE },
    (_, index) => rows.find(({ slot }) => slot === index + 1)?.creatureId ?? null,
  );
}
