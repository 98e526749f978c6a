import { createJob } from '../../test/factories';
import { searchJobs } from './job';

const JOBS = [
  createJob({ name: 'Café', address: '12 Mill Rd.' }),
  createJob({ name: 'Barn', note: 'Copper, north side' }),
];

test.each([
  ['cafe', ['Café']],
  ['mill 12', ['Café']],
  ['NORTH', ['Barn']],
  ['', ['Café', 'Barn']],
  ['elm', []],
])('searching for %j finds %j', (query, expectedNames) => {
  expect(searchJobs(JOBS, query).map((job) => job.name)).toEqual(expectedNames);
});
