import { CITY_RAINFALL_ROWS } from '../constants/rainfall';
import { searchCities } from './searchCities';

function findNames(query) {
  return searchCities(query).cities.map((city) => `${city.name}, ${city.stateCode}`);
}

test.each([
  ['st louis', 'St. Louis, MO'],
  ['St.Louis', 'St. Louis, MO'],
  ['Saint Louis', 'St. Louis, MO'],
  ['Portland, OR', 'Portland, OR'],
  ['portland maine', 'Portland, ME'],
  ['  CHICAGO ', 'Chicago, IL'],
  ['Ft. Worth', 'Fort Worth, TX'],
  ['Washington, D.C.', 'Washington, DC'],
  ['wyoming', 'Cheyenne, WY'],
])('%j finds only %s', (query, expected) => {
  expect(findNames(query)).toEqual([expected]);
});

test('a state code lists that state first', () => {
  expect(findNames('or').slice(0, 2)).toEqual(['Baker City, OR', 'Portland, OR']);
});

test.each([
  ['Delaware', 'Delaware', 'Baltimore, MD'],
  ['MS', 'Mississippi', 'Memphis, TN'],
  ['Burlington, VT', 'Vermont', 'Albany, NY'],
])('%j shows the neighbours of %s', (query, state, expectedCity) => {
  expect(searchCities(query).unlistedState).toBe(state);
  expect(findNames(query)).toContain(expectedCity);
});

test('an unknown city finds nothing', () => {
  expect(findNames('Toronto')).toEqual([]);
});

test('every listed city is found by its name and state code', () => {
  for (const [stateCode, , name] of CITY_RAINFALL_ROWS) {
    expect(findNames(`${name}, ${stateCode}`)[0]).toBe(`${name}, ${stateCode}`);
  }
});
