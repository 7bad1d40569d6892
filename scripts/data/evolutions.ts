import { getRow } from '@/catalog/schema';
import type { LocalizedText } from '@/types/creature';
import type { EvolutionLink, EvolutionMethod } from '@/types/evolution';

import { CONDITION_COLUMNS, createConditionParser } from './evolutionConditions';
import { FORM_NAMES } from './localNames';
import { groupBy, type PartialText, readSlugs, readTable, readTranslations, requireCompleteText } from './tables';

interface Form {
  identifier: string;
  name: PartialText | undefined;
}

interface SourceMethod {
  conditions: EvolutionMethod;
  requiredForm?: Form;
  resultingForm?: Form;
  /** Absent on the standard methods. */
  gameSlug?: string;
}

const MILOTIC_ID = '350';
const METEORITE_ID = '537';

/** Returns a function that looks up a form by id. It returns `undefined` for a creature's unnamed base form. */
function createFormLookup(csvDirectory: string): (formId: string) => Form | undefined {
  const identifiers = Object.fromEntries(
    readTable(csvDirectory, 'pokemon_forms', ['id', 'form_identifier']).map((row) => [row.id, row.form_identifier]),
  );
  const names = readTranslations(csvDirectory, 'pokemon_form_names', 'pokemon_form_id', 'form_name');
  return (formId) => {
    // Alcremie's Sweet and Galarian Darmanitan's battle mode are not part of the evolution.
    const identifier = identifiers[formId]?.replace(/-([a-z]+-sweet|standard)$/, '');
    return identifier ? { identifier, name: FORM_NAMES[identifier] ?? names[formId] } : undefined;
  };
}

function keepsForm({ requiredForm, resultingForm }: SourceMethod): boolean {
  return requiredForm?.identifier === resultingForm?.identifier;
}

/** A male or female resulting form means that both genders evolve, so the gender is no condition. */
function removeGenderForm(method: SourceMethod): SourceMethod {
  if (method.resultingForm?.identifier !== method.conditions.gender) return method;
  return { ...method, conditions: { ...method.conditions, gender: undefined }, resultingForm: undefined };
}

/** Removes the forms from methods that differ only in a form that carries over, such as Shellos's two seas. */
function removeIrrelevantForms(methods: readonly SourceMethod[]): SourceMethod[] {
  const groups = groupBy(methods.map(removeGenderForm), ({ conditions, gameSlug }) =>
    JSON.stringify([conditions, gameSlug]),
  );
  return Object.values(groups).flatMap((group) =>
    group.length > 1 && group.every(keepsForm)
      ? group.map(({ conditions, gameSlug }) => ({ conditions, gameSlug }))
      : group,
  );
}

function getFormName(form: Form | undefined): LocalizedText | undefined {
  return form && requireCompleteText(form.name, `form "${form.identifier}"`);
}

function toEvolutionMethod(method: SourceMethod): EvolutionMethod {
  return {
    ...method.conditions,
    requiredForm: getFormName(method.requiredForm),
    // A form that carries over is stated once, as the requirement.
    resultingForm: keepsForm(method) ? undefined : getFormName(method.resultingForm),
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
  const findForm = createFormLookup(csvDirectory);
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
          requiredForm: findForm(row.required_pokemon_form_id),
          resultingForm: findForm(row.evolved_pokemon_form_id),
          gameSlug: row.is_default === '1' ? undefined : getRow(gameSlugs, row.version_group_id, 'version_groups'),
        })),
      ),
    }));
}
