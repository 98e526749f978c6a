import * as fc from 'fast-check';

import { edgeArbitrary, PROPERTY_OPTIONS } from '../../../test/arbitraries';
import { createEdge } from '../../../test/factories';
import { buildFormFromEdge } from './edgeForm';
import { applyFeetText, EMPTY_LENGTH_TEXT } from './lengthText';
import { parseEdgeForm } from './parseEdgeForm';

function parseWith(changes, edge = {}) {
  return parseEdgeForm({ ...buildFormFromEdge(createEdge(edge)), ...changes });
}

test.each([
  ['length', { feet: '0', inches: '11' }, 'Enter 1 to 200 ft.'],
  ['length', { feet: '200', inches: '1' }, 'Enter 1 to 200 ft.'],
  ['length', { feet: '20', inches: '12' }, 'Inches must be under 12.'],
  ['length', { feet: "20' 6", inches: '3' }, 'Inches are entered twice. Keep them in one field.'],
  ['area', '9', 'Enter 10 to 10,000 sq ft.'],
  ['area', '10,001', 'Enter 10 to 10,000 sq ft.'],
  ['eaveHeight', { feet: '5', inches: '11' }, 'Enter 6 to 60 ft.'],
  ['eaveHeight', EMPTY_LENGTH_TEXT, 'Enter the eave height.'],
  ['name', 'a'.repeat(31), 'Too long: use 30 characters or fewer (now 31).'],
])('a %s of %j is refused', (field, value, expectedError) => {
  expect(parseWith({ [field]: value })).toMatchObject({ errors: { [field]: expectedError } });
});

test('an empty field has no error, and is named as missing', () => {
  expect(parseWith({ area: ' ' })).toMatchObject({
    errors: { area: undefined },
    edge: undefined,
    validationMessage: 'To save, enter the roof area.',
  });
});

test('feet and inches add up to the nearest inch', () => {
  expect(parseWith({ length: { feet: '42', inches: '5,6' } }).edge.lengthFt).toBe(42.5);
});

test(`pasting 42' 6" fills both fields`, () => {
  expect(applyFeetText(`42' 6"`, '3')).toEqual({ feet: '42', inches: '6' });
});

test(`pasting 42' 14" stays in the feet field for its error`, () => {
  expect(applyFeetText(`42' 14"`, '')).toEqual({ feet: `42' 14"`, inches: '' });
});

test('shortening the run past a placed outlet is an error', () => {
  const { errors } = parseWith(
    { length: { feet: '20', inches: '' } },
    { outletPositionsFt: [0, 28] },
  );
  expect(errors.outlets).toEqual([undefined, 'The outlet at 28 ft is past the end of the run.']);
});

test('outlets under 1 ft apart are an error', () => {
  const outlets = [
    { feet: '10', inches: '' },
    { feet: '10', inches: '11' },
  ];
  expect(parseWith({ outlets }).errors.outlets[1]).toBe('Keep outlets at least 1 ft apart.');
});

test('an area typed over the sum of the sections replaces them', () => {
  const roofSections = [{ shape: 'rectangle', eaveFt: 30, depthFt: 20 }];
  expect(parseWith({ area: '700' }, { roofSections }).edge.roofSections).toBeUndefined();
});

test('any saved edge comes back unchanged through the form', () => {
  fc.assert(
    fc.property(edgeArbitrary, (edge) => {
      const { id, includeInOrder, isSample, createdAt, updatedAt, ...input } = edge;
      expect(parseEdgeForm(buildFormFromEdge(edge)).edge).toEqual(input);
    }),
    PROPERTY_OPTIONS,
  );
});
