import type { Language } from '../localization/languages';
import { loadMessages } from '../localization/messages';
import type { VoyageContent } from '../seaService/voyage';
import { removeParentheticals, toLookupKey } from '../text/lookupKey';
import { splitPhrases } from '../text/splitPhrases';

export type VoyageColumn = keyof VoyageContent | 'enginePowerBhp';

export type ColumnIndexes = Partial<Record<VoyageColumn, number>>;

function buildPowerAliases(unit: string): string {
  const subjects = ['', 'power', 'engine', 'engine power', 'main engine', 'm/e', 'm/e power'];
  return subjects.map((subject) => `${subject} ${unit}`).join(' | ');
}

/** When a file has several headers for one column, the earliest here applies. */
const HEADER_ALIASES: Record<VoyageColumn, string> = {
  vesselName: 'vessel | ship | vessels | ships | vsl | ship/vessel | vessel/ship | m/v | name',
  imo: 'imo | vessel imo | ship imo',
  vesselType:
    'vessel type | ship type | type of vessel | type of ship | vsl type | vessel’s type | ship’s type | type',
  flag: 'flag | flag state | vessel flag | ship flag | registry | country',
  rank: 'rank | position | capacity | rank/position | position/rank | rank on board | rank held | designation | role',
  signOn:
    'sign on | signed on | signing on | s/on | joined | join | joining | embarked | embarkation | embark | engagement | engaged | from | period from | start | on',
  signOff:
    'sign off | signed off | signing off | s/off | left | leaving | disembarked | disembarkation | disembark | discharge | discharged | to | period to | until | till | end | off',
  plannedSignOff: 'planned sign off | planned s/off | expected sign off | planned end | due off',
  company:
    'company | shipping company | employer | manager | ship manager | owner | owners | ship owner | company/owner | owner/manager | principal | operator',
  grossTonnage: 'gt | gross tonnage | grt | gt/grt | grt/gt | gross tons',
  deadweightTonnage: 'dwt | deadweight | deadweight tonnage',
  engineType:
    'engine type | type of engine | main engine | main engine type | m/e type | engine make | engine model | engine | m/e',
  enginePowerBhp: `${buildPowerAliases('bhp')} | ${buildPowerAliases('hp')} | horsepower`,
  enginePowerKw: `${buildPowerAliases('kw')} | engine power | m/e power | power`,
};

const VOYAGE_COLUMNS = Object.keys(HEADER_ALIASES) as VoyageColumn[];
const IGNORED_WORDS = ['date', 'name', 'no', 'number', 'of', 'the'];

// A header that consists of ignored words, such as "Name", keeps them.
function toHeaderKey(header: string): string {
  return toLookupKey(header, IGNORED_WORDS) || toLookupKey(header);
}

/** Returns a function that locates the columns in a header row in English or in `language`. */
export function createColumnFinder(
  language: Language,
): (headers: readonly string[]) => ColumnIndexes {
  const labels: Partial<Record<VoyageColumn, string>> = loadMessages(language).voyageFields;
  const aliases = VOYAGE_COLUMNS.flatMap((column) =>
    [labels[column] ?? column, ...splitPhrases(HEADER_ALIASES[column])].map((alias) => ({
      column,
      key: toHeaderKey(alias),
    })),
  );
  const knownKeys = new Set(aliases.map(({ key }) => key));

  return (headers) => {
    // "Power (BHP)" is known with its parenthetical, and "Joined (dd/mm/yy)" without it.
    const headerKeys = headers.map((header) => {
      const fullKey = toHeaderKey(header);
      return knownKeys.has(fullKey) ? fullKey : toHeaderKey(removeParentheticals(header));
    });
    const columnIndexes: ColumnIndexes = {};
    for (const { column, key } of aliases) {
      const index = headerKeys.indexOf(key);
      if (index !== -1) columnIndexes[column] ??= index;
    }
    return columnIndexes;
  };
}

/** Returns the required columns that `columnIndexes` lacks. */
export function listMissingColumns(columnIndexes: ColumnIndexes): (keyof VoyageContent)[] {
  const indexes = { signOff: columnIndexes.plannedSignOff, ...columnIndexes };
  return (['vesselName', 'rank', 'signOn', 'signOff'] as const).filter(
    (column) => indexes[column] === undefined,
  );
}
