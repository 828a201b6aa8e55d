import { act, screen } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';
import {
  buildDraft,
  buildReturnedApplication,
} from '../../../../testkit/draftFactories';
import { buildDocumentType } from '../../../../testkit/factories';
import { DRAFT_ID } from '../../../../testkit/fakeDraftBackend';
import {
  buildPickedPhoto,
  buildUploadResponse,
} from '../../../../testkit/fakeFileAdapters';
import {
  buildProblem,
  NETWORK_FAILURE,
  PENDING_RESPONSE,
} from '../../../../testkit/fakeServer';
import { findButton, pressButton } from '../../../../testkit/interactions';
import { setOnline } from '../../../../testkit/renderApp';
import {
  renderWithDraftBackend,
  renderWizardStep,
} from '../../../../testkit/renderWizard';
import { CREATE_ATTACHMENT_ROUTE } from '../../../../testkit/uploads';

const FILE_RULE_MESSAGE = 'File must be JPEG, PNG or PDF under 5 MB';
const UPLOADED_TEXT = 'Uploaded · 412 KB';
const GALLERY_BUTTON = 'Gallery: Family card';
const DELETE_ROUTE = 'DELETE /attachments/attachment-1';

const renderEmptySlot = overrides =>
  renderWizardStep(
    'Attachments',
    buildDraft({ attachments: [], ...overrides }),
  );
const renderUploadedSlot = () => renderWizardStep('Attachments', buildDraft());

describe('an empty slot', () => {
  test('shows its hint and that it is optional', async () => {
    const photo = {
      kind: 'photo',
      label: { id: 'Foto' },
      hint: { id: 'Latar polos' },
      reasons: [],
    };
    await renderEmptySlot({
      documentType: buildDocumentType({ optionalAttachments: [photo] }),
    });
    expect(screen.getByText('Optional · Latar polos')).toBeOnTheScreen();
  });

  test.each(['Gallery', 'PDF'])('uploads a file from %s', async sourceName => {
    await renderEmptySlot();
    await pressButton(`${sourceName}: Family card`);
    expect(await screen.findByText(UPLOADED_TEXT)).toBeOnTheScreen();
  });

  test('stays empty when the picker is cancelled', async () => {
    const { adapters } = await renderEmptySlot();
    adapters.filePicker.pickPhoto.mockResolvedValue(null);

    await pressButton(GALLERY_BUTTON);

    expect(screen.getByRole('button', { name: GALLERY_BUTTON })).toBeEnabled();
    expect(adapters.convertPhoto).not.toHaveBeenCalled();
  });

  test('opens one picker for a double tap', async () => {
    const { adapters } = await renderEmptySlot();
    adapters.filePicker.pickPdf.mockReturnValue(PENDING_RESPONSE);

    await pressButton('PDF: Family card');
    await pressButton('PDF: Family card');

    expect(adapters.filePicker.pickPdf).toHaveBeenCalledTimes(1);
  });

  test('stays empty when the server refuses the bytes', async () => {
    const { adapters } = await renderEmptySlot();
    adapters.fileStore.uploadFile.mockResolvedValue(
      buildUploadResponse({ code: 'unsupported_file_type' }, 415),
    );

    await pressButton(GALLERY_BUTTON);

    expect(await screen.findByText(FILE_RULE_MESSAGE)).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: GALLERY_BUTTON })).toBeEnabled();
  });

  test('stays empty after a picked file that is not an image', async () => {
    const { adapters } = await renderEmptySlot();
    adapters.fileStore.readFirstBytes.mockResolvedValue(Buffer.from('8BPS'));
    adapters.convertPhoto.mockRejectedValue(new Error('decoding failed'));

    await pressButton(GALLERY_BUTTON);

    expect(await screen.findByText(FILE_RULE_MESSAGE)).toBeOnTheScreen();
    expect(screen.getByText('1 document to go')).toBeOnTheScreen();
  });

  test('clears a refusal with the next file', async () => {
    const { adapters } = await renderEmptySlot();
    adapters.filePicker.pickPhoto.mockResolvedValue(
      buildPickedPhoto({ sizeBytes: 6_000_000 }),
    );
    await pressButton(GALLERY_BUTTON);
    await screen.findByText(FILE_RULE_MESSAGE);

    await pressButton('PDF: Family card');

    expect(screen.queryByText(FILE_RULE_MESSAGE)).toBeNull();
  });

  test('reports a file that the phone cannot store', async () => {
    const { adapters } = await renderEmptySlot();
    adapters.fileStore.saveFile.mockRejectedValue(new Error('disk is full'));

    await pressButton(GALLERY_BUTTON);

    expect(await screen.findByText(/phone has free space/)).toBeOnTheScreen();
  });
});

describe('a slot with an unsent file', () => {
  test('says that a photo is being prepared', async () => {
    const { adapters } = await renderEmptySlot();
    adapters.convertPhoto.mockReturnValue(PENDING_RESPONSE);
    await pressButton(GALLERY_BUTTON);
    expect(screen.getByText('Preparing your file…')).toBeOnTheScreen();
  });

  test('says that it waits for a connection', async () => {
    await renderEmptySlot();
    await setOnline(false);
    await pressButton(GALLERY_BUTTON);
    expect(
      await screen.findByText('Waiting for a connection'),
    ).toBeOnTheScreen();
  });

  test('previews the file offline', async () => {
    await renderEmptySlot();
    await setOnline(false);
    await pressButton(GALLERY_BUTTON);

    await pressButton('View Family card');

    const photo = await screen.findByRole('image', { name: 'Family card' });
    expect(photo.props.source[0].uri).toMatch(/^file:/);
  });

  test('shows the upload progress', async () => {
    const { adapters } = await renderEmptySlot();
    adapters.fileStore.uploadFile.mockReturnValue(PENDING_RESPONSE);
    await pressButton(GALLERY_BUTTON);

    await act(async () =>
      adapters.fileStore.uploadFile.mock.lastCall[1].onProgress(270_000),
    );

    expect(screen.getByText('Uploading · 64%')).toBeOnTheScreen();
  });

  test('cancels the upload', async () => {
    const { adapters } = await renderEmptySlot();
    adapters.fileStore.uploadFile.mockReturnValue(PENDING_RESPONSE);
    await pressButton(GALLERY_BUTTON);

    await pressButton('Cancel upload: Family card');
    await pressButton('Remove file');

    expect(adapters.fileStore.uploadFile.mock.lastCall[1].signal.aborted).toBe(
      true,
    );
    expect(screen.getByRole('button', { name: GALLERY_BUTTON })).toBeEnabled();
  });

  test('shows a transport failure', async () => {
    const { server } = await renderEmptySlot();
    server.setRoutes({ [CREATE_ATTACHMENT_ROUTE]: NETWORK_FAILURE });

    await pressButton(GALLERY_BUTTON);

    expect(await screen.findByText('Upload failed')).toBeOnTheScreen();
    expect(
      screen.getByRole('button', { name: 'Retry: Family card' }),
    ).toBeEnabled();
  });

  test('keeps the file for Retry when the storage limit is reached', async () => {
    const { backend, server } = await renderEmptySlot();
    server.setRoutes({
      [CREATE_ATTACHMENT_ROUTE]: buildProblem(413, 'storage_limit_reached'),
    });
    await pressButton(GALLERY_BUTTON);
    await screen.findByText(/reached the 200 MB limit/);
    server.setRoutes(backend.routes);

    await pressButton('Retry: Family card');

    expect(await screen.findByText(UPLOADED_TEXT)).toBeOnTheScreen();
  });

  test('announces the finished upload', async () => {
    await renderEmptySlot();
    AccessibilityInfo.announceForAccessibility.mockClear();

    await pressButton(GALLERY_BUTTON);
    await screen.findByText(UPLOADED_TEXT);

    expect(AccessibilityInfo.announceForAccessibility).toHaveBeenCalledWith(
      'Family card: Uploaded',
    );
  });
});

describe('a slot whose photo could not be converted', () => {
  const FAILURE_TEXT = 'Couldn’t prepare the photo';

  async function renderFailedConversion() {
    const { adapters } = await renderEmptySlot();
    adapters.convertPhoto.mockRejectedValueOnce(new Error('out of memory'));
    await pressButton('Camera: Family card');
    await pressButton('Take photo');
    await pressButton('Use photo');
    await screen.findByText(FAILURE_TEXT);
  }

  test('does not show the file rule', async () => {
    await renderFailedConversion();
    expect(screen.queryByText(FILE_RULE_MESSAGE)).toBeNull();
  });

  test('uploads the photo after Retry', async () => {
    await renderFailedConversion();
    await pressButton('Retry: Family card');
    expect(await screen.findByText(UPLOADED_TEXT)).toBeOnTheScreen();
  });

  test('accepts another file', async () => {
    await renderFailedConversion();
    await pressButton('PDF: Family card');
    expect(await screen.findByText(UPLOADED_TEXT)).toBeOnTheScreen();
  });

  test('is emptied by cancelling', async () => {
    await renderFailedConversion();
    await pressButton('Cancel upload: Family card');
    await pressButton('Remove file');
    expect(screen.getByText('1 document to go')).toBeOnTheScreen();
  });

  test('blocks submission', async () => {
    await renderFailedConversion();
    await pressButton('Continue');
    expect(await findButton('Submit application')).toBeDisabled();
  });
});

describe('an uploaded slot', () => {
  test('keeps its file when the replacement is refused', async () => {
    const { adapters } = await renderUploadedSlot();
    adapters.filePicker.pickPhoto.mockResolvedValue(
      buildPickedPhoto({ sizeBytes: 6_000_000 }),
    );
    await pressButton('Replace: Family card');

    await pressButton(GALLERY_BUTTON);

    expect(await screen.findByText(FILE_RULE_MESSAGE)).toBeOnTheScreen();
    expect(screen.getByText(UPLOADED_TEXT)).toBeOnTheScreen();
  });

  test('keeps its file when the replacement is cancelled', async () => {
    const { adapters } = await renderUploadedSlot();
    adapters.fileStore.uploadFile.mockReturnValue(PENDING_RESPONSE);
    await pressButton('Replace: Family card');
    await pressButton(GALLERY_BUTTON);

    await pressButton('Cancel upload: Family card');
    await pressButton('Remove file');

    expect(screen.getByText(UPLOADED_TEXT)).toBeOnTheScreen();
  });

  test('is emptied after a confirmed removal', async () => {
    const { backend, server } = await renderUploadedSlot();
    server.setRoutes({
      [DELETE_ROUTE]: () => {
        backend.application = buildDraft({ attachments: [] });
      },
    });
    await pressButton('Remove: Family card');

    await pressButton('Remove file');

    expect(
      await screen.findByRole('button', { name: GALLERY_BUTTON }),
    ).toBeEnabled();
  });

  test('reports a failed removal', async () => {
    const { server } = await renderUploadedSlot();
    server.setRoutes({ [DELETE_ROUTE]: NETWORK_FAILURE });
    await pressButton('Remove: Family card');

    await pressButton('Remove file');

    expect(await screen.findByText(/can’t reach the office/)).toBeOnTheScreen();
  });
});

describe('a returned slot', () => {
  const renderReturnedSlot = () =>
    renderWithDraftBackend({
      application: buildReturnedApplication(['attachment:familyCard']),
      route: ['Fix', { applicationId: DRAFT_ID }],
    });

  test('asks for a replacement', async () => {
    await renderReturnedSlot();
    expect(await screen.findByText('Sent 5 Jan')).toBeOnTheScreen();
    expect(screen.getByText('Replace')).toBeOnTheScreen();
  });

  test('does not offer to remove the replacement', async () => {
    await renderReturnedSlot();

    await pressButton(GALLERY_BUTTON);
    await screen.findByText(UPLOADED_TEXT);

    expect(
      screen.queryByRole('button', { name: 'Remove: Family card' }),
    ).toBeNull();
  });
});
