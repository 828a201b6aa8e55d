import AsyncStorage from '@react-native-async-storage/async-storage';
import { screen } from '@testing-library/react-native';
import {
  buildChildDocumentType,
  buildDraft,
  buildField,
} from '../../../../testkit/draftFactories';
import { buildDocumentType } from '../../../../testkit/factories';
import { DRAFT_PATH } from '../../../../testkit/fakeDraftBackend';
import { pressButton } from '../../../../testkit/interactions';
import { setOnline } from '../../../../testkit/renderApp';
import {
  changeOnAnotherDevice,
  renderWizardStep,
  waitForAutosave,
} from '../../../../testkit/renderWizard';

const getBirthPlaceInput = () => screen.getByLabelText('Place of birth');

function renderForm(draftOverrides) {
  return renderWizardStep('Form', buildDraft(draftOverrides));
}

function renderFormWithField(fieldOverrides, draftOverrides) {
  const formFields = [buildField(fieldOverrides)];
  return renderForm({
    documentType: buildDocumentType({ formFields }),
    ...draftOverrides,
  });
}

test('saves typed text without a button press', async () => {
  const { backend, user } = await renderForm({ formData: {} });
  await user.type(getBirthPlaceInput(), 'Bantul');
  await waitForAutosave();
  expect(backend.application.formData).toEqual({ birthPlace: 'Bantul' });
  expect(screen.getByText('Draft saved')).toBeOnTheScreen();
});

test('says that an offline edit is saved on the phone', async () => {
  const { user } = await renderForm();
  await setOnline(false);
  await user.paste(getBirthPlaceInput(), 'Bantul');
  expect(screen.getByText('Offline – changes will sync')).toBeOnTheScreen();
  expect(screen.getByText('Draft saved on this phone')).toBeOnTheScreen();
});

describe('when the phone cannot store an edit', () => {
  async function editWithFailingStorage() {
    const app = await renderForm();
    await setOnline(false);
    await waitForAutosave();
    AsyncStorage.setItem.mockRejectedValueOnce(new Error('disk is full'));
    await app.user.paste(getBirthPlaceInput(), 'Bantul');
    return app;
  }

  test('says that the edit is not saved', async () => {
    await editWithFailingStorage();
    expect(screen.getByText(/can’t save your changes/)).toBeOnTheScreen();
    expect(screen.getByText('Not saved yet')).toBeOnTheScreen();
  });

  test('removes the warning once a later edit is stored', async () => {
    const { user } = await editWithFailingStorage();
    await user.paste(getBirthPlaceInput(), 'Klaten');
    expect(screen.queryByText(/can’t save your changes/)).toBeNull();
  });
});

test('shows an edit from another device without sending it back', async () => {
  const app = await renderForm();
  await app.user.paste(getBirthPlaceInput(), 'Bantul');
  await waitForAutosave();

  await changeOnAnotherDevice(
    app,
    buildDraft({ formData: { birthPlace: 'Klaten' } }),
  );
  await waitForAutosave();

  expect(getBirthPlaceInput()).toHaveDisplayValue('Klaten');
  expect(app.server.getRequests(`PATCH ${DRAFT_PATH}`)).toHaveLength(1);
});

test('shows an error instead of continuing when a required field is empty', async () => {
  await renderForm({ formData: {} });
  await pressButton('Continue');
  expect(await screen.findByText('This is required.')).toBeOnTheScreen();
});

test('keeps typed text across a visit to the previous step', async () => {
  const { user } = await renderForm();
  await user.paste(getBirthPlaceInput(), 'Bantul');
  await pressButton('Back');
  await pressButton('Continue');
  expect(getBirthPlaceInput()).toHaveDisplayValue('Bantul');
});

test('asks for the fields of a newly chosen reason', async () => {
  const { user } = await renderFormWithField({
    label: 'New value',
    reasons: ['amendment'],
  });
  expect(screen.getByText('Nothing to fill in')).toBeOnTheScreen();
  await pressButton('Back');
  await user.press(screen.getByRole('radio', { name: /Amendment/ }));
  await pressButton('Continue');
  expect(screen.getByLabelText('New value')).toBeOnTheScreen();
});

test('shows the age of the child', async () => {
  await renderForm({
    documentType: buildChildDocumentType(),
    formData: { childBirthDate: '2020-05-18' },
  });
  expect(screen.getByText('6 years old')).toBeOnTheScreen();
});

test('opens a draft whose text field has become a date field', async () => {
  await renderFormWithField(
    { type: 'date' },
    { formData: { occupation: 'Guru' } },
  );
  expect(screen.getByLabelText('Occupation')).toHaveDisplayValue('');
});

test('asks again when the chosen option was removed', async () => {
  await renderFormWithField(
    { type: 'select' },
    { formData: { occupation: 'removedOption' } },
  );
  await pressButton('Continue');
  expect(
    await screen.findByText('Choose one from the list.'),
  ).toBeOnTheScreen();
});
