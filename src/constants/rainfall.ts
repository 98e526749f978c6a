export type RainfallSource = 'SMACNA' | 'NOAA Atlas 14';

export type CityRainfallRow = readonly [
  stateCode: string,
  state: string,
  city: string,
  tenYearInHr: number,
  hundredYearInHr: number,
  source: RainfallSource,
];

/**
 * Five-minute rainfall intensities, rounded up to 0.5 in/hr.
 *
 * - `SMACNA`: the rainfall table of its Architectural Sheet Metal Manual, read in a secondary copy
 *   and based on old US Weather Bureau records.
 * - `NOAA Atlas 14`: the Precipitation-Frequency Atlas of the United States.
 */
export const CITY_RAINFALL_ROWS: readonly CityRainfallRow[] = [
  ['AL', 'Alabama', 'Birmingham', 7.5, 10.5, 'SMACNA'],
  ['AL', 'Alabama', 'Mobile', 8.5, 11, 'SMACNA'],
  ['AK', 'Alaska', 'Fairbanks', 2.5, 4, 'SMACNA'],
  ['AK', 'Alaska', 'Juneau', 2, 2.5, 'SMACNA'],
  ['AZ', 'Arizona', 'Phoenix', 6, 9, 'SMACNA'],
  ['AZ', 'Arizona', 'Tucson', 6.5, 9.5, 'SMACNA'],
  ['AR', 'Arkansas', 'Bentonville', 7.5, 10.5, 'SMACNA'],
  ['AR', 'Arkansas', 'Little Rock', 7.5, 10, 'SMACNA'],
  ['CA', 'California', 'Los Angeles', 5, 7, 'SMACNA'],
  ['CA', 'California', 'Sacramento', 2.5, 4, 'SMACNA'],
  ['CA', 'California', 'San Diego', 2.5, 3.5, 'SMACNA'],
  ['CA', 'California', 'San Francisco', 3, 4, 'SMACNA'],
  ['CO', 'Colorado', 'Boulder', 6.5, 9.5, 'SMACNA'],
  ['CO', 'Colorado', 'Denver', 6, 9.5, 'SMACNA'],
  ['CT', 'Connecticut', 'Hartford', 6.5, 9, 'SMACNA'],
  ['DC', 'District of Columbia', 'Washington', 7.5, 10, 'SMACNA'],
  ['FL', 'Florida', 'Fort Myers', 10, 14, 'NOAA Atlas 14'],
  ['FL', 'Florida', 'Jacksonville', 8, 10.5, 'SMACNA'],
  ['FL', 'Florida', 'Miami', 8, 10, 'SMACNA'],
  ['FL', 'Florida', 'Tampa', 8.5, 11, 'SMACNA'],
  ['GA', 'Georgia', 'Atlanta', 7.5, 10, 'SMACNA'],
  ['HI', 'Hawaii', 'Hilo', 17.5, 19.5, 'SMACNA'],
  ['HI', 'Hawaii', 'Honolulu', 9, 12, 'SMACNA'],
  ['HI', 'Hawaii', 'Kahului', 7, 12, 'SMACNA'],
  ['HI', 'Hawaii', 'Lihue', 10.5, 14.5, 'SMACNA'],
  ['ID', 'Idaho', 'Boise', 2, 3.5, 'SMACNA'],
  ['IL', 'Illinois', 'Chicago', 7, 9.5, 'SMACNA'],
  ['IN', 'Indiana', 'Indianapolis', 7, 9.5, 'SMACNA'],
  ['IA', 'Iowa', 'Des Moines', 7.5, 10.5, 'SMACNA'],
  ['KS', 'Kansas', 'Wichita', 7.5, 10.5, 'SMACNA'],
  ['KY', 'Kentucky', 'Louisville', 7, 9.5, 'SMACNA'],
  ['LA', 'Louisiana', 'New Orleans', 8.5, 11, 'SMACNA'],
  ['ME', 'Maine', 'Portland', 5.5, 8, 'SMACNA'],
  ['MD', 'Maryland', 'Baltimore', 7.5, 10, 'SMACNA'],
  ['MA', 'Massachusetts', 'Boston', 5.5, 7.5, 'SMACNA'],
  ['MI', 'Michigan', 'Detroit', 6.5, 9, 'SMACNA'],
  ['MN', 'Minnesota', 'Minneapolis', 7, 10, 'SMACNA'],
  ['MO', 'Missouri', 'Kansas City', 7.5, 10.5, 'SMACNA'],
  ['MO', 'Missouri', 'St. Louis', 7.5, 10, 'SMACNA'],
  ['MT', 'Montana', 'Helena', 2, 3.5, 'SMACNA'],
  ['MT', 'Montana', 'Missoula', 2, 2.5, 'SMACNA'],
  ['NE', 'Nebraska', 'Omaha', 7.5, 10.5, 'SMACNA'],
  ['NV', 'Nevada', 'Las Vegas', 2.5, 5.5, 'SMACNA'],
  ['NV', 'Nevada', 'Reno', 2.5, 4.5, 'SMACNA'],
  ['NH', 'New Hampshire', 'Concord', 6.5, 9.5, 'NOAA Atlas 14'],
  ['NJ', 'New Jersey', 'Trenton', 7, 9.5, 'SMACNA'],
  ['NM', 'New Mexico', 'Albuquerque', 4, 7, 'SMACNA'],
  ['NM', 'New Mexico', 'Santa Fe', 4.5, 6.5, 'SMACNA'],
  ['NY', 'New York', 'Albany', 6.5, 9.5, 'SMACNA'],
  ['NY', 'New York', 'Buffalo', 6, 8.5, 'SMACNA'],
  ['NY', 'New York', 'New York City', 7, 9.5, 'SMACNA'],
  ['NC', 'North Carolina', 'Raleigh', 7.5, 10, 'SMACNA'],
  ['ND', 'North Dakota', 'Bismarck', 7, 10, 'SMACNA'],
  ['OH', 'Ohio', 'Cincinnati', 7, 9.5, 'SMACNA'],
  ['OH', 'Ohio', 'Cleveland', 6.5, 9, 'SMACNA'],
  ['OK', 'Oklahoma', 'Oklahoma City', 8, 10.5, 'SMACNA'],
  ['OR', 'Oregon', 'Baker City', 2.5, 4, 'SMACNA'],
  ['OR', 'Oregon', 'Portland', 2.5, 3, 'SMACNA'],
  ['PA', 'Pennsylvania', 'Philadelphia', 7, 9.5, 'SMACNA'],
  ['PA', 'Pennsylvania', 'Pittsburgh', 6.5, 9, 'SMACNA'],
  ['RI', 'Rhode Island', 'Providence', 6, 8, 'SMACNA'],
  ['SC', 'South Carolina', 'Charleston', 7.5, 9.5, 'SMACNA'],
  ['SD', 'South Dakota', 'Rapid City', 7, 12, 'NOAA Atlas 14'],
  ['TN', 'Tennessee', 'Knoxville', 7, 9, 'SMACNA'],
  ['TN', 'Tennessee', 'Memphis', 7.5, 10, 'SMACNA'],
  ['TX', 'Texas', 'Austin', 9.5, 16, 'NOAA Atlas 14'],
  ['TX', 'Texas', 'Dallas', 8, 10.5, 'SMACNA'],
  ['TX', 'Texas', 'Fort Worth', 8, 10.5, 'SMACNA'],
  ['TX', 'Texas', 'Houston', 8.5, 11, 'SMACNA'],
  ['TX', 'Texas', 'San Antonio', 8, 10.5, 'SMACNA'],
  ['UT', 'Utah', 'Provo', 3, 5.5, 'SMACNA'],
  ['UT', 'Utah', 'Salt Lake City', 3, 4.5, 'SMACNA'],
  ['VA', 'Virginia', 'Norfolk', 7.5, 9.5, 'SMACNA'],
  ['WA', 'Washington', 'Seattle', 2.5, 3.5, 'SMACNA'],
  ['WA', 'Washington', 'Spokane', 2.5, 3.5, 'SMACNA'],
  ['WV', 'West Virginia', 'Parkersburg', 7, 9.5, 'SMACNA'],
  ['WI', 'Wisconsin', 'Madison', 7, 9.5, 'SMACNA'],
  ['WI', 'Wisconsin', 'Milwaukee', 7, 9.5, 'SMACNA'],
  ['WY', 'Wyoming', 'Cheyenne', 6, 10, 'SMACNA'],
];

/** States that have no row, with the neighbouring states that a search shows instead. */
export const STATES_WITHOUT_ROWS = [
  { stateCode: 'DE', state: 'Delaware', neighborCodes: ['MD', 'NJ', 'PA'] },
  { stateCode: 'MS', state: 'Mississippi', neighborCodes: ['AL', 'AR', 'LA', 'TN'] },
  { stateCode: 'VT', state: 'Vermont', neighborCodes: ['MA', 'NH', 'NY'] },
];

export const RAINFALL_SOURCE_NOTE =
  'These five-minute storm rates are a guide. Most come from SMACNA’s table of old US Weather Bureau records, and newer figures can be up to a quarter higher for a 10-year storm and half as high again for a 100-year storm. NOAA Atlas 14 has exact figures for an address.';
