export const DAY_MS = 24 * 60 * 60 * 1000;
export const EARLIER = '2027-01-01T10:00:00.001Z';
export const LATER = '2027-01-01T10:00:00.002Z';
export const NO_RECORDS = { catches: [], favourites: [], teamSlots: [], trophies: [] };

const UNEDITED = { updatedAt: EARLIER, deleted: false };

export const CATCH = { dexId: 1, creatureId: 25, caughtAt: EARLIER, ...UNEDITED };
export const FAVOURITE = { creatureId: 6, addedAt: EARLIER, ...UNEDITED };
export const TEAM_SLOT = { slot: 2, creatureId: 150, ...UNEDITED };
export const TROPHY = { dexId: 21, earnedAt: EARLIER };
export const ALL_RECORDS = { catches: [CATCH], favourites: [FAVOURITE], teamSlots: [TEAM_SLOT], trophies: [TROPHY] };
