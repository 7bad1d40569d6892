const mockEvaluatedFiles: string[] = [];

function mockTrackEvaluation(tableName: string): unknown {
  mockEvaluatedFiles.push(tableName);
  return jest.requireActual(`@/catalog/data/${tableName}.json`);
}

jest.mock('@/catalog/data/learnsets.json', () => mockTrackEvaluation('learnsets'));
jest.mock('@/catalog/data/encounters.json', () => mockTrackEvaluation('encounters'));

describe.each([
  ['@/catalog/moves', 'getLearnset', 'learnsets'],
  ['@/catalog/encounters', 'getEncounters', 'encounters'],
])('%s', (modulePath, functionName, tableName) => {
  const importModule = () => jest.requireActual<Record<string, (id: number) => unknown>>(modulePath);

  beforeEach(() => {
    jest.resetModules();
    jest.restoreAllMocks();
    mockEvaluatedFiles.length = 0;
  });

  it('evaluates its data on the first lookup, not on import', () => {
    const catalogModule = importModule();
    expect(mockEvaluatedFiles).toEqual([]);
    catalogModule[functionName]?.(25);
    expect(mockEvaluatedFiles).toEqual([tableName]);
  });

  it('decodes only the requested creature', () => {
    const rows = jest.requireActual<string[]>(`@/catalog/data/${tableName}.json`);
    const parseSpy = jest.spyOn(JSON, 'parse');
    importModule()[functionName]?.(25);
    expect(parseSpy.mock.calls.map(([text]) => text).filter((text) => rows.includes(text))).toEqual([rows[24]]);
  });
});
