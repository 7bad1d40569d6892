import * as v from 'valibot';

import { isCreatureId } from '@/catalog/creatures';
import { definePersistedValue } from '@/redux/persistence/persistedValue';
import { selectSettings, settingsChanged } from '@/redux/settings/slice';
import { LANGUAGES } from '@/types/creature';
import { CASE_COLORS, UNIT_SYSTEMS, VOICES } from '@/types/settings';

export const persistedSettings = definePersistedValue({
  key: 'settings.v1',
  fieldSchemas: {
    lang: v.picklist(LANGUAGES),
    units: v.picklist(UNIT_SYSTEMS),
    voice: v.picklist(VOICES),
    caseColor: v.picklist(CASE_COLORS),
    syncOn: v.boolean(),
    readAloud: v.boolean(),
    lastSeenId: v.custom<number>(isCreatureId),
  },
  select: selectSettings,
  restore: settingsChanged,
});
