import { buildApplicant } from '../../../../testkit/factories';
import { explainFlag } from './explainFlag';

test.each([
  ['3404071402109002', 'NIK says 14 Feb ’10 (140210)'],
  ['3404075402109002', 'NIK says 14 Feb ’10 (540210)'],
  ['3404072902009002', 'NIK says 29 Feb ’00 (290200)'],
  ['3404073513109002', 'NIK digits 7–12 (351310) are not a date'],
])('compares the date in NIK %s with the profile', (nik, expectedStart) => {
  const applicant = buildApplicant({ nik, birthDate: '2010-02-04' });
  expect(explainFlag('birthDate', { applicant })).toBe(
    `${expectedStart}\nProfile says 4 Feb 2010`,
  );
});

test.each([
  ['2010-02-04', 'Born 4 Feb 2010; turns 17 on 4 Feb 2027'],
  ['2012-02-29', 'Born 29 Feb 2012; turns 17 on 1 Mar 2029'],
])(
  'names the 17th birthday of an applicant born on %s',
  (birthDate, expected) => {
    const applicant = buildApplicant({ birthDate });
    expect(explainFlag('adultAge', { applicant })).toBe(expected);
  },
);

test('takes a child’s age from the form', () => {
  const formData = { childBirthDate: '2009-05-18' };
  expect(explainFlag('childAge', { formData })).toBe(
    'Born 18 May 2009; turned 17 on 18 May 2026',
  );
});

test('names the reference and the NIK of a duplicate', () => {
  const autoCheck = { duplicateReference: 'KTP-27-00400' };
  expect(
    explainFlag('duplicate', { applicant: buildApplicant(), autoCheck }),
  ).toMatch(/KTP-27-00400.*3404 0752 0390 9001/);
});
