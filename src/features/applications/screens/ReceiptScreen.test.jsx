import { screen } from '@testing-library/react-native';
import {
  buildApplicationInState,
  buildPaidPayment,
  renderApplicationScreen,
} from '../../../../testkit/applications';
import { buildApplicant } from '../../../../testkit/factories';
import { setOnline } from '../../../../testkit/renderApp';

async function renderReceipt(state, overrides) {
  const app = await renderApplicationScreen(
    'Receipt',
    buildApplicationInState(state, overrides),
  );
  await screen.findByText('Submitted on');
  return app;
}

const getSaveButton = () =>
  screen.getByRole('button', { name: 'Save or share PDF' });

test.each([
  ['Submitted', /An officer confirms the fee/],
  ['AwaitingPayment', /Not paid yet/],
  ['Paid', /Payment received/],
  ['Rejected', /didn’t go ahead/],
])('states the fee’s status in %s', async (state, expectedText) => {
  await renderReceipt(state);

  expect(screen.getByText(expectedText)).toBeOnTheScreen();
});

test('never mentions a payment for a free application', async () => {
  await renderReceipt('Paid', { fee: 0, payments: [] });

  expect(screen.getByText('Free')).toBeOnTheScreen();
  expect(screen.queryByText(/paid|payment|Rp0/i)).toBeNull();
});

test('lists a second settlement as a refund that is due', async () => {
  await renderReceipt('Paid', {
    payments: [
      buildPaidPayment(),
      buildPaidPayment({ id: 'payment-2', status: 'refund_due' }),
    ],
  });

  expect(screen.getByText('Refund due')).toBeOnTheScreen();
});

test('masks the NIK', async () => {
  await renderReceipt('Submitted');

  expect(screen.getByText('3404 •••• •••• 9001')).toBeOnTheScreen();
});

test.each(["Nur'aini Contoh", 'Nur’aini Contoh'])(
  'shows the name %s unchanged',
  async fullName => {
    await renderReceipt('Submitted', {
      applicant: buildApplicant({ fullName }),
    });

    expect(screen.getByText(fullName)).toBeOnTheScreen();
  },
);

test('shares the PDF in the app’s language', async () => {
  const { adapters, user } = await renderReceipt('Paid');

  await user.press(getSaveButton());

  expect(adapters.downloads.downloadAndShare).toHaveBeenCalledWith({
    url: 'https://lontar.example/applications/application-1/receipt?language=en',
    headers: { Authorization: 'Bearer access-1' },
    fileName: 'Lontar-KTP-27-00418.pdf',
  });
});

test('disables the PDF offline and says why', async () => {
  await renderReceipt('Paid');

  await setOnline(false);

  expect(getSaveButton()).toBeDisabled();
  expect(screen.getByText(/to get the PDF/)).toBeOnTheScreen();
});
