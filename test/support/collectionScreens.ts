import { router } from 'expo-router';
import { act, fireEvent, screen } from 'expo-router/testing-library';

import { findDex } from '@/catalog/dexes';
import { writeEdit } from '@/db/collection';
import { advanceTime, finishListMount, renderApp } from '@/test/support/renderApp';
import { createTestDatabase } from '@/test/support/testDatabase';

export const EDIT_TIME = '2026-03-14T12:00:00.000Z';
export const MODAL_DELAY_MS = 500;
export const MARK_ALL = 'Mark all shown as caught';
export const KANTO_IDS = findDex(1).entries.map(({ creatureId }) => creatureId);

export const catchInKanto = (creatureIds) => ({ kind: 'catches', dexId: 1, creatureIds, isCaught: true });
export const addFavourite = (creatureId) => ({ kind: 'favourite', creatureId, isFavourite: true });
export const fillTeam = (creatureIds) =>
  creatureIds.map((creatureId, index) => ({ kind: 'teamSlot', slot: index + 1, creatureId }));

export async function renderWithEdits(url, edits = [], options = {}) {
  const database = await createTestDatabase();
  for (const edit of edits) await database.runTransaction((connection) => writeEdit(connection, edit, EDIT_TIME));
  const app = await renderApp({ url, hasPlus: true, services: { database }, ...options });
  await finishListMount();
  return { database, ...app };
}

export async function navigateTo(url) {
  act(() => router.navigate(url));
  await finishListMount();
}

export async function typeQuery(query) {
  fireEvent.changeText(screen.getByLabelText('Name or number'), query);
  await finishListMount();
}

export const getCell = (name) => screen.getByRole('checkbox', { name: new RegExp(`, ${name}$`) });
export const getButton = (name) => screen.getByRole('button', { name });

export async function toggleCell(name) {
  fireEvent.press(getCell(name));
  await advanceTime();
}
