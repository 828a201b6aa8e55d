import { buildField } from '../../../../testkit/draftFactories';
import { formatFieldValue, listFormValues } from './formValues';

const options = [{ value: 'married', label: { id: 'Kawin', en: 'Married' } }];

test.each([
  ['text', ' Guru ', 'Guru'],
  ['text', undefined, ''],
  ['date', '2020-05-18', '18 May 2020'],
  ['date', 'last May', 'last May'],
  ['select', 'married', 'Married'],
  ['select', 'removedOption', ''],
])('formats the %s value %j as %j', (type, value, expected) => {
  expect(formatFieldValue(buildField({ type, options }), value)).toBe(expected);
});

test('lists only the filled fields of the reason', () => {
  const formFields = [
    buildField(),
    buildField({ key: 'fatherName' }),
    buildField({ key: 'newValue', reasons: ['amendment'] }),
  ];
  expect(
    listFormValues({ formFields }, 'new', {
      occupation: 'Guru',
      newValue: 'A',
    }),
  ).toEqual([{ key: 'occupation', label: 'Occupation', text: 'Guru' }]);
});
