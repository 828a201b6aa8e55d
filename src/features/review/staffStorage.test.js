import AsyncStorage from '@react-native-async-storage/async-storage';
import { screen } from '@testing-library/react-native';
import { pressButton, pressControl } from '../../../testkit/interactions';
import { waitForCacheWrite } from '../../../testkit/renderApp';
import { renderAsOfficer } from '../../../testkit/renderAsOfficer';
import { scanPayload } from '../../../testkit/renderHandover';
import {
  buildQueueItem,
  buildQueuePage,
  buildStaffApplication,
} from '../../../testkit/staffFactories';

async function waitForTextAndCacheWrite(text) {
  await screen.findByText(text);
  await waitForCacheWrite();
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

  await waitForTextAndCacheWrite('Siti Rahma');
  await pressControl('tab', 'Handover');
  await scanPayload('LONTAR:PICKUP:7KQ4M9XD');
  await waitForTextAndCacheWrite('Valid code');
  await pressButton('Scan another');
  await pressControl('tab', 'Queue');
  await pressButton('Search');
  await user.paste(screen.getByRole('searchbox'), application.applicant.nik);
  await pressButton(/KTP-27-00418/);
  await pressButton('Open delivery');
  await waitForTextAndCacheWrite('Deliver to');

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
