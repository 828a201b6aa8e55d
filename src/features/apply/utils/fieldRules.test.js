import { buildField } from '../../../../testkit/draftFactories';
import { findFieldError } from './fieldRules';

const selectOverrides = { type: 'select', options: [{ value: 'single' }] };

test.each([
  [{}, 'Guru', null],
  [{}, undefined, 'required'],
  [{}, '   ', 'required'],
  [{ required: false }, '', null],
  [{ type: 'number' }, ' 3 ', null],
  [{ type: 'number' }, '3,5', null],
  [{ type: 'number' }, 'tiga', 'invalid'],
  [{ type: 'date', allowsFutureDate: true }, '2030-02-28', null],
  [{ type: 'date' }, '2021-02-29', 'invalid'],
  [{ type: 'date' }, '2027-01-07', null],
  [{ type: 'date' }, '2027-01-09', 'future_date'],
  [selectOverrides, 'single', null],
  [selectOverrides, 'removed', 'unknown_option'],
])(
  'a field with %j and the value %j gives %s',
  (overrides, value, expected) => {
    expect(findFieldError(buildField(overrides), value)).toBe(expected);
  },
);
