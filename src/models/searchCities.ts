import {
  CITY_RAINFALL_ROWS,
  STATES_WITHOUT_ROWS,
  type RainfallSource,
} from '../constants/rainfall';
import { matchesWords, splitSearchWords } from './searchWords';

export interface City {
  name: string;
  state: string;
  stateCode: string;
  tenYearInHr: number;
  hundredYearInHr: number;
  source: RainfallSource;
}

export interface CitySearchResult {
  cities: City[];
  /** Set when the query names a state without a row; `cities` are then in neighbouring states. */
  unlistedState?: string;
}

const ABBREVIATIONS = new Map([
  ['saint', 'st'],
  ['ft', 'fort'],
]);

/** Longer than any city with its state, so a longer query cannot match. */
const MAX_QUERY_LENGTH = 80;

const CITIES: City[] = CITY_RAINFALL_ROWS.map(
  ([stateCode, state, name, tenYearInHr, hundredYearInHr, source]) => ({
    name,
    state,
    stateCode,
    tenYearInHr,
    hundredYearInHr,
    source,
  }),
);

function joinLetters(text: string): string {
  return splitSearchWords(text).join('');
}

const SEARCH_INDEX = CITIES.map((city) => ({
  city,
  words: splitSearchWords(`${city.name} ${city.state} ${city.stateCode}`),
  joinedNameAndCode: joinLetters(`${city.name} ${city.stateCode}`),
  stateCode: city.stateCode.toLowerCase(),
}));

type IndexEntry = (typeof SEARCH_INDEX)[number];

/** Lower is better: the state's code, then the start of the city's name, then any words. */
function getMatchRank(entry: IndexEntry, queryWords: string[]): number | undefined {
  const joinedQuery = queryWords.join('');
  if (entry.stateCode === joinedQuery) return 0;
  if (entry.joinedNameAndCode.startsWith(joinedQuery)) return 1;
  if (matchesWords(entry.words, queryWords)) return 2;
  return undefined;
}

function findMatches(queryWords: string[]): City[] {
  return SEARCH_INDEX.flatMap((entry) => {
    const rank = getMatchRank(entry, queryWords);
    return rank === undefined ? [] : [{ city: entry.city, rank }];
  })
    .sort((first, second) => first.rank - second.rank)
    .map(({ city }) => city);
}

/** Finds cities by name, state or state code, ignoring case and punctuation. */
export function searchCities(query: string): CitySearchResult {
  if (query.length > MAX_QUERY_LENGTH) return { cities: [] };
  const queryWords = splitSearchWords(query).map((word) => ABBREVIATIONS.get(word) ?? word);
  const lastWord = queryWords.at(-1);
  if (lastWord === undefined) return { cities: CITIES };

  const cities = findMatches(queryWords);
  const unlisted = STATES_WITHOUT_ROWS.find(
    ({ state, stateCode }) =>
      stateCode.toLowerCase() === lastWord ||
      (cities.length === 0 && lastWord.length > 2 && state.toLowerCase().startsWith(lastWord)),
  );
  // "de" is Delaware's code and also the start of Denver, so direct matches follow the neighbours.
  if (!unlisted || (queryWords.length > 1 && cities.length > 0)) return { cities };
  const neighbors = CITIES.filter((city) => unlisted.neighborCodes.includes(city.stateCode));
  return { cities: [...new Set([...neighbors, ...cities])], unlistedState: unlisted.state };
}
