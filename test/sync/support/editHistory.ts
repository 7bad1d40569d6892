/** Names a record, as in `catches/1/25`. */
export function getRecordKey(kind, { dexId, creatureId, slot }) {
  return {
    catches: `catches/${dexId}/${creatureId}`,
    favourites: `favourites/${creatureId}`,
    teamSlots: `teamSlots/${slot}`,
  }[kind];
}

/** What the user sees: a team slot's creature, or whether the record exists. `record` is undefined if there is no row. */
export function getRecordValue(kind, record) {
  if (kind === 'teamSlots') return record?.creatureId ?? null;
  return record !== undefined && !record.deleted;
}

function getVersion(kind, record) {
  return `${getRecordKey(kind, record)} ${record.updatedAt} ${getRecordValue(kind, record)}`;
}

function forEachRecord(records, visit) {
  for (const kind of ['catches', 'favourites', 'teamSlots']) records[kind].forEach((record) => visit(kind, record));
}

/** The test's model: which edit replaced which. It never picks a winner by timestamp. */
export function createEditHistory() {
  let edits = [];
  const deliveredVersions = new Set();
  const purgedTimesByKey = new Map();
  const keysAtPurgeLimit = new Set();

  return {
    recordEdit(deviceIndex, kind, previousRow, row) {
      edits.push({
        deviceIndex,
        key: getRecordKey(kind, row),
        value: getRecordValue(kind, row),
        version: getVersion(kind, row),
        replacedVersion: previousRow && getVersion(kind, previousRow),
      });
    },
    recordDelivery(records) {
      forEachRecord(records, (kind, record) => {
        const key = getRecordKey(kind, record);
        deliveredVersions.add(getVersion(kind, record));
        // The design's stated limit: the purged tombstone would have beaten this late push.
        if (record.updatedAt <= (purgedTimesByKey.get(key) ?? '')) keysAtPurgeLimit.add(key);
      });
    },
    recordPurge(snapshotBeforePurge) {
      forEachRecord({ ...snapshotBeforePurge, teamSlots: [] }, (kind, record) => {
        if (record.deleted) purgedTimesByKey.set(getRecordKey(kind, record), record.updatedAt);
      });
    },
    /** Uninstalling the app deletes the edits that it never sent. */
    recordUninstall(deviceIndex) {
      edits = edits.filter((edit) => edit.deviceIndex !== deviceIndex || deliveredVersions.has(edit.version));
    },
    /** Returns the values of the edits of `key` that no other edit replaced, or null if there is no constraint. */
    getAllowedValues(key) {
      const keyEdits = edits.filter((edit) => edit.key === key);
      if (keyEdits.length === 0 || keysAtPurgeLimit.has(key)) return null;
      const replacedVersions = new Set(keyEdits.map(({ replacedVersion }) => replacedVersion));
      return keyEdits.filter(({ version }) => !replacedVersions.has(version)).map(({ value }) => value);
    },
  };
}
