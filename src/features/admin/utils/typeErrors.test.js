import { findErrorSection, groupErrorsByRow } from './typeErrors';

test.each([
  [{ 'formFields.0.label.id': 'duplicate', 'name.id': 'duplicate' }, 'details'],
  [{ 'optionalAttachments.0.label.en': 'duplicate' }, 'attachments'],
  [{ formFields: 'too_many' }, 'form'],
  [{}, undefined],
])('finds the first section of %j', (fieldErrors, expected) => {
  expect(findErrorSection(fieldErrors)).toBe(expected);
});

test('groups only row errors under the id of their row', () => {
  const fieldErrors = {
    'name.id': 'duplicate',
    formFields: 'too_many',
    'formFields.1.options.0.label.id': 'duplicate',
  };
  const submittedValues = { formFields: [{ id: 'row-a' }, { id: 'row-b' }] };
  expect(groupErrorsByRow(fieldErrors, submittedValues)).toEqual({
    'row-b': { 'options.0.label.id': 'duplicate' },
  });
});
