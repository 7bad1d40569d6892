import { getCreature } from '@/catalog/creatures';
import { getTeamMatchups, isSharedResistance, isSharedWeakness } from '@/domain/teamAnalysis';

const [TANGELA, CHIKORITA, TREECKO, CHARIZARD, GYARADOS, GARCHOMP] = [114, 152, 252, 6, 130, 445].map(getCreature);

const listTypes = (members, predicate) =>
  getTeamMatchups(members)
    .filter(predicate)
    .map(({ attackingType }) => attackingType);
const getMatchup = (members, type) => getTeamMatchups(members).find(({ attackingType }) => attackingType === type);

it('lists all 18 attacking types', () => {
  expect(new Set(listTypes([TANGELA], () => true)).size).toBe(18);
});

it('counts each member as weak, resistant or immune', () => {
  expect(getMatchup([GYARADOS, CHARIZARD, TANGELA, GARCHOMP], 'electric')).toMatchObject({
    weakCount: 2,
    resistantCount: 1,
    immuneCount: 1,
  });
});

it('does not count a member whose two types cancel out', () => {
  expect(getMatchup([CHARIZARD], 'ice')).toMatchObject({ weakCount: 0, resistantCount: 0, immuneCount: 0 });
});

it('flags no weakness that only two members share', () => {
  expect(listTypes([TANGELA, CHIKORITA], isSharedWeakness)).toEqual([]);
});

it('counts a duplicate member each time', () => {
  expect(listTypes([GYARADOS, GYARADOS, GYARADOS], isSharedWeakness)).toEqual(['rock', 'electric']);
});

it('counts an immune member towards a shared resistance', () => {
  expect(listTypes([TANGELA, TREECKO, GARCHOMP], isSharedResistance)).toEqual(['electric']);
});

it('puts the type with the most weak members first', () => {
  expect(getTeamMatchups([TANGELA, TREECKO, GARCHOMP])[0].attackingType).toBe('ice');
});
