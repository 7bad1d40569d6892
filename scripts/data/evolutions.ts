import { getRow } from '@/catalog/schema';
import type { LocalizedText } from '@/types/creature';
import type { EvolutionLink, EvolutionMethod } from '@/types/evolution';

import { CONDITION_COLUMNS, createConditionParser } from './evolutionConditions';
import { FORM_NAMES } from './localNames';
import { groupBy, readSlugs, readTable, readTranslations, requireCompleteText } from './tables';

interface SourceMethod {
  conditions: EvolutionMethod;
  requiredForm?: LocalizedText;
  resultingForm?: LocalizedText;
  /** Absent on the standard methods. */
  gameSlug?: string;
}

const MILOTIC_ID = '350';
const METEORITE_ID = '537';

/** Returns a function that looks up a form's name by id; `undefined` for a form that needs no mention. */
function createFormLookup(csvDirectory: string): (formId: string) => LocalizedText | undefined {
  const forms = Object.fromEntries(
    readTable(csvDirectory, 'pokemon_forms', ['id', 'form_identifier']).map((row) => [row.id, row.form_identifier]),
  );
  const names = readTranslations(csvDirectory, 'pokemon_form_names', 'pokemon_form_id', 'form_name');
  return (formId) => {
    const identifier = forms[formId]?.replace(/-[a-z]+-sweet$/, '');
    // The gender condition already states a male or female form.
    if (!identifier || identifier === 'male' || identifier === 'female') return undefined;
    return FORM_NAMES[identifier] ?? (names[formId] as LocalizedText | undefined);
  };
}

/** Removes the forms from methods that differ only in a form that carries over, such as Shellos's two seas. */
function removeIrrelevantForms(methods: readonly SourceMethod[]): SourceMethod[] {
  const groups = groupBy(methods, ({ conditions, gameSlug }) => JSON.stringify([conditions, gameSlug]));
  return Object.values(groups).flatMap((group) =>
    group.length > 1 && group.every((method) => method.requiredForm?.en === method.resultingForm?.en)
      ? group.map(({ conditions, gameSlug }) => ({ conditions, gameSlug }))
      : group,
  );
}

function toEvolutionMethod({ conditions, requiredForm, resultingForm }: SourceMethod): EvolutionMethod {
  // A form that carries over is stated once, as the requirement.
  const newForm = resultingForm?.en === requiredForm?.en ? undefined : resultingForm;
  return {
    ...conditions,
    requiredForm: requiredForm && requireCompleteText(requiredForm, 'a required form'),
    resultingForm: newForm && requireCompleteText(newForm, 'a resulting form'),
  };
}

/** Merges equal methods, and lists the standard ones before the alternatives of particular games. */
function mergeMethods(methods: readonly SourceMethod[]): EvolutionMethod[] {
  const groups = groupBy(removeIrrelevantForms(methods), (method) => JSON.stringify(toEvolutionMethod(method)));
  return Object.values(groups)
    .map((group): EvolutionMethod => {
      const gameSlugs = group.flatMap((method) => method.gameSlug ?? []);
      const method = toEvolutionMethod(getRow(group, 0, 'evolution methods'));
      return gameSlugs.length === group.length ? { ...method, gameSlugs } : method;
    })
    .sort((first, second) => Number('gameSlugs' in first) - Number('gameSlugs' in second));
}

export function compileEvolutions(csvDirectory: string): EvolutionLink[] {
  const parseConditions = createConditionParser(csvDirectory);
  const findFormName = createFormLookup(csvDirectory);
  const gameSlugs = readSlugs(csvDirectory, 'version_groups');
  const rows = readTable(csvDirectory, 'pokemon_evolution', [
    ...CONDITION_COLUMNS,
    'evolved_species_id',
    'version_group_id',
    'is_default',
    'required_pokemon_form_id',
    'evolved_pokemon_form_id',
  ])
    // Source error: one Milotic row holds a Meteorite, where the item is the Prism Scale.
    .filter((row) => !(row.evolved_species_id === MILOTIC_ID && row.held_item_id === METEORITE_ID));
  const rowsByTarget = groupBy(rows, (row) => row.evolved_species_id);

  return readTable(csvDirectory, 'pokemon_species', ['id', 'evolves_from_species_id'])
    .filter((species) => species.evolves_from_species_id !== '')
    .map((species) => ({
      fromId: Number(species.evolves_from_species_id),
      toId: Number(species.id),
      methods: mergeMethods(
        getRow(rowsByTarget, species.id, 'pokemon_evolution').map((row) => ({
          conditions: parseConditions(row),
          requiredForm: findFormName(row.required_pokemon_form_id),
          resultingForm: findFormName(row.evolved_pokemon_form_id),
          gameSlug: row.is_default === '1' ? undefined : getRow(gameSlugs, row.version_group_id, 'version_groups'),
        })),
      ),
    }));
}
