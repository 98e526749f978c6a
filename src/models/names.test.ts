import { appendNameSuffix, buildFileName, normalizeName } from './names';

test('a name is trimmed and kept on one line', () => {
  expect(normalizeName('  Front\n\tporch ')).toBe('Front porch');
});

test('a long name is shortened so that its copy fits the limit', () => {
  expect(appendNameSuffix('a'.repeat(30), 'copy', 30)).toBe(`${'a'.repeat(25)} copy`);
});

test.each(['🏠', '👨‍👩‍👧', '🇺🇸'])('shortening never splits %s', (emoji) => {
  expect(appendNameSuffix('a'.repeat(24) + emoji, 'copy', 30)).toBe(`${'a'.repeat(24)} copy`);
});

test.each([
  ['<b>Tom & "Jo"</b>/..', 'b Tom Jo b - job sheet.pdf'],
  ['../../etc', 'etc - job sheet.pdf'],
  ['O’Neill café #2', 'ONeill café 2 - job sheet.pdf'],
  ['100% done?', '100 done - job sheet.pdf'],
  ['🏠', 'Job - job sheet.pdf'],
])('the job name %j gives the file name %j', (name, expected) => {
  expect(buildFileName(name, 'job sheet', 'pdf')).toBe(expected);
});
