import { screen } from '@testing-library/react-native';
import { fillInputs, pressButton } from '../../../../testkit/interactions';
import {
  fillIdentityStep,
  NIK_LABEL,
  renderProfileSetup,
} from '../../../../testkit/profileSetup';

const MISMATCH_HINT = 'Your NIK holds a different date of birth.';

test('opens for a resident without a profile', async () => {
  await renderProfileSetup();
  expect(screen.getByText('Tell us who you are')).toBeOnTheScreen();
});

test('groups and counts digits as they are typed', async () => {
  const { user } = await renderProfileSetup();
  await user.type(screen.getByLabelText(NIK_LABEL), '340407520', {
    skipBlur: true,
  });
  expect(screen.getByLabelText(NIK_LABEL)).toHaveDisplayValue('3404 0752 0');
  expect(screen.getByText('9 / 16')).toBeOnTheScreen();
});

test('removes spaces, dots and hyphens from a pasted number', async () => {
  await renderProfileSetup();
  await fillInputs({ [NIK_LABEL]: ' 34.04.07-520390 9001 ' });
  expect(screen.getByLabelText(NIK_LABEL)).toHaveDisplayValue(
    '3404 0752 0390 9001',
  );
});

test('keeps a 17th digit and reports it at once', async () => {
  await renderProfileSetup();
  await fillInputs({ [NIK_LABEL]: '34040701019090011' });
  expect(screen.getByLabelText(NIK_LABEL)).toHaveDisplayValue(
    '3404 0701 0190 9001 1',
  );
  expect(screen.getByText(/There is one too many/)).toBeOnTheScreen();
});

test.each([NIK_LABEL, 'Family card number'])(
  'stays on the step when %s has 15 digits',
  async label => {
    await renderProfileSetup();
    await fillIdentityStep({ [label]: '340407010190900' });
    await pressButton('Continue');
    expect(
      await screen.findByText('Enter all 16 digits. One is missing.'),
    ).toBeOnTheScreen();
    expect(screen.queryByText('Where do you live?')).toBeNull();
  },
);

test('clears the error once the missing digit is typed', async () => {
  const { user } = await renderProfileSetup();
  await fillIdentityStep({ [NIK_LABEL]: '340407520390900' });
  await pressButton('Continue');
  await screen.findByText(/One is missing/);
  await user.type(screen.getByLabelText(NIK_LABEL), '1');
  expect(screen.queryByText(/One is missing/)).toBeNull();
});

test('refuses a name of spaces only', async () => {
  await renderProfileSetup();
  await fillIdentityStep({ 'Full name': '   ' });
  await pressButton('Continue');
  expect(await screen.findByText('This is required.')).toBeOnTheScreen();
});

test('shows no hint when the NIK encodes the birth date', async () => {
  await renderProfileSetup();
  await fillIdentityStep();
  expect(screen.queryByText(MISMATCH_HINT)).toBeNull();
});

test('hints at a birth date that differs from the NIK', async () => {
  await renderProfileSetup();
  await fillIdentityStep({ 'Date of birth': '1990-03-21' });
  expect(screen.getByText(MISMATCH_HINT)).toBeOnTheScreen();
});

test('continues with a birth date that differs from the NIK', async () => {
  await renderProfileSetup();
  await fillIdentityStep({ 'Date of birth': '1990-03-21' });
  await pressButton('Continue');
  expect(await screen.findByText('Where do you live?')).toBeOnTheScreen();
});

test('opens the privacy notice', async () => {
  await renderProfileSetup();
  await pressButton('Privacy notice');
  expect(await screen.findByText('What we collect')).toBeOnTheScreen();
});

test.each(['Back', 'Close'])('%s offers to sign out', async buttonName => {
  await renderProfileSetup();
  await pressButton(buttonName);
  await pressButton('Sign out');
  expect(
    await screen.findByRole('button', { name: 'Send code' }),
  ).toBeOnTheScreen();
});
