import { buildProfile } from '../../../../testkit/factories';
import { listCheckHints } from './checkHints';

const turns17Today = { nik: '3404070801109001', birthDate: '2010-01-08' };
const turns17Tomorrow = { nik: '3404070901109001', birthDate: '2010-01-09' };

function listHints(code, formData, profileOverrides) {
  return listCheckHints({
    draft: { documentType: { code }, formData },
    profile: buildProfile(profileOverrides),
    officeDate: '2027-01-08',
  });
}

test('flags a birth date that differs from the NIK', () => {
  expect(listHints('KK', {}, { birthDate: '1990-03-13' })).toEqual([
    'nikMismatch',
  ]);
});

test.each([
  [turns17Today, 'single', []],
  [turns17Tomorrow, 'single', ['applicantUnderAge']],
  [turns17Tomorrow, 'married', []],
  [turns17Tomorrow, 'divorced', []],
  [turns17Tomorrow, 'widowed', []],
])(
  'an identity card for %j, %s, gives %j',
  (profile, maritalStatus, expected) => {
    expect(listHints('KTP', { maritalStatus }, profile)).toEqual(expected);
  },
);

test.each([
  ['2010-01-08', ['childOverAge']],
  ['2010-01-09', []],
  ['', []],
  [undefined, []],
])('a child born on %j gives %j', (childBirthDate, expected) => {
  expect(listHints('KIA', { childBirthDate })).toEqual(expected);
});
