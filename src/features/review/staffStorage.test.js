import AsyncStorage from '@react-native-async-storage/async-storage';
import { fireEvent, screen } from '@testing-library/react-native';
import { pressButton } from '../../../testkit/interactions';
import { advanceTime } from '../../../testkit/renderApp';
import { renderAsOfficer } from '../../../testkit/renderAsOfficer';
import {
  buildQueueItem,
  buildQueuePage,
  buildStaffApplication,
} from '../../../testkit/staffFactories';

const PERSISTENCE_DELAY_MS = 2000;

async function viewUntilPersisted(text) {
  await screen.findByText(text);
  await advanceTime(PERSISTENCE_DELAY_MS);
}

test('an officer’s phone stores no resident’s data from Queue, Search, Review, Delivery or Handover', async () => {
  const application = buildStaffApplication('Dispatched');
  const { adapters, user } = await renderAsOfficer({
    application,
    routes: {
      'GET /queue': buildQueuePage([buildQueueItem()]),
      'POST /queue/search': { items: [buildQueueItem()] },
      'POST /pickup-codes/lookup': buildStaffApplication('ReadyForPickup'),
      'GET /attachments/attachment-1/url': {
        url: '/attachments/attachment-1/content',
        expiresAt: '2027-01-08T03:05:00Z',
      },
    },
  });
  const encryptText = jest.spyOn(adapters.crypto, 'encryptText');
  const setSecureItem = jest.spyOn(adapters.secureStore, 'setItem');

  await viewUntilPersisted('Siti Rahma');
  await user.press(screen.getByRole('tab', { name: 'Handover' }));
  fireEvent(
    await screen.findByTestId('qr-scanner'),
    'scan',
    'LONTAR:PICKUP:7KQ4M9XD',
  );
  await viewUntilPersisted('Valid code');
  await pressButton('Scan another');
  await user.press(screen.getByRole('tab', { name: 'Queue' }));
  await pressButton('Search');
  await user.paste(screen.getByRole('searchbox'), application.applicant.nik);
  await pressButton(/KTP-27-00418/);
  await pressButton('Open delivery');
  await viewUntilPersisted('Deliver to');

  const writtenText = JSON.stringify(
    [encryptText, setSecureItem, AsyncStorage.setItem].map(
      write => write.mock.calls,
    ),
  );
  const residentValues = [
    ...Object.values(application.applicant),
    ...Object.values(application.formData),
    ...Object.values(application.deliveryAddress),
    application.reference,
    'attachment-1',
    '7KQ4M9XD',
  ];
  // The empty query cache is persisted, which shows that the spies see the plaintext.
  expect(writtenText).toContain('clientState');
  expect(residentValues.filter(value => writtenText.includes(value))).toEqual(
    [],
  );
});
