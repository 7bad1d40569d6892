import AsyncStorage from '@react-native-async-storage/async-storage';
import type { UnknownAction } from '@reduxjs/toolkit';
import { t } from 'i18next';
import * as v from 'valibot';

import type { AppStore, RootState } from '@/redux/store';
import { showToast } from '@/utils/showToast';

interface PersistedValueDefinition<Value> {
  /** The AsyncStorage key, which ends in the format version. */
  key: string;
  /** A stored field that fails its schema keeps the slice's initial value; the other fields load. */
  fieldSchemas: { [Field in keyof Value]: v.GenericSchema<unknown, Value[Field]> };
  /** Must return the same reference until the value changes. */
  select: (state: RootState) => Value;
  restore: (value: Value) => UnknownAction;
  shouldRevertOnFailure?: boolean;
}

export interface PersistedValue {
  /** Rejects if storage cannot be read. */
  load: (store: AppStore) => Promise<void>;
  /** Writes every later change. Call it after `load`. */
  startSaving: (store: AppStore) => void;
}

const storedObjectSchema = v.fallback(v.pipe(v.string(), v.parseJson(), v.record(v.string(), v.unknown())), {});

/** Mirrors one object of the Redux state in AsyncStorage. */
export function definePersistedValue<Value extends object>({
  key,
  fieldSchemas,
  select,
  restore,
  shouldRevertOnFailure = true,
}: PersistedValueDefinition<Value>): PersistedValue {
  async function loadValue(store: AppStore): Promise<void> {
    const storedFields: Record<string, unknown> = v.parse(storedObjectSchema, await AsyncStorage.getItem(key));
    const validEntries = Object.entries<v.GenericSchema>(fieldSchemas)
      .filter(([field, schema]) => v.is(schema, storedFields[field]))
      .map(([field]) => [field, storedFields[field]] as const);
    store.dispatch(restore({ ...select(store.getState()), ...Object.fromEntries(validEntries) }));
  }

  function startSaving(store: AppStore): void {
    const getValue = (): Value => select(store.getState());
    let savedValue = getValue();
    let isSaving = false;

    // One write is in flight at a time; changes made meanwhile are coalesced into the next one.
    async function saveChanges(): Promise<void> {
      isSaving = true;
      while (getValue() !== savedValue) {
        const value = getValue();
        try {
          await AsyncStorage.setItem(key, JSON.stringify(value));
          savedValue = value;
        } catch {
          if (shouldRevertOnFailure) store.dispatch(restore(savedValue));
          savedValue = getValue();
          showToast('error', t('common.saveFailed'));
        }
      }
      isSaving = false;
    }

    store.subscribe(() => {
      if (!isSaving) void saveChanges();
    });
  }

  return { load: loadValue, startSaving };
}
