import { createFakeAdapters } from '../../../../testkit/fakeAdapters';
import {
  buildPickedPdf,
  buildPickedPhoto,
} from '../../../../testkit/fakeFileAdapters';
import { prepareFile } from './prepareFile';

const UID = 'resident-1';
let adapters;

beforeEach(() => {
  adapters = createFakeAdapters();
});

test('accepts a file of exactly 5,242,880 bytes', async () => {
  const file = await prepareFile(
    adapters,
    UID,
    buildPickedPdf({ sizeBytes: 5_242_880 }),
  );
  expect(file.mime).toBe('application/pdf');
});

test.each([
  ['PDF', buildPickedPdf],
  ['photo', buildPickedPhoto],
])(
  'refuses a %s that is one byte over the limit as picked',
  async (_type, buildPickedFile) => {
    await expect(
      prepareFile(adapters, UID, buildPickedFile({ sizeBytes: 5_242_881 })),
    ).rejects.toMatchObject({ code: 'file_too_large' });
  },
);

test('converts a photo named .jpg, whose bytes may be HEIC', async () => {
  const file = await prepareFile(
    adapters,
    UID,
    buildPickedPhoto({ uri: 'file:///cache/kk.jpg' }),
  );

  expect(adapters.convertPhoto).toHaveBeenCalledWith(
    'file:///cache/kk.jpg',
    2000,
  );
  expect(adapters.fileStore.saveFile).toHaveBeenCalledWith(
    UID,
    file.fileName,
    'file:///cache/converted.jpg',
  );
});

test('reports the type and size of the converted photo', async () => {
  adapters.fileStore.saveFile.mockResolvedValue(500_000);
  const file = await prepareFile(
    adapters,
    UID,
    buildPickedPhoto({ sizeBytes: 4_000_000 }),
  );
  expect(file).toMatchObject({ mime: 'image/jpeg', sizeBytes: 500_000 });
});

test('refuses a photo that cannot be decoded', async () => {
  adapters.convertPhoto.mockRejectedValue(new Error('decoding failed'));
  await expect(
    prepareFile(adapters, UID, buildPickedPhoto()),
  ).rejects.toMatchObject({ code: 'unsupported_file_type' });
});

test.each([
  ['a Word document', 'PK\x03\x04\x14'],
  ['an empty file', ''],
])('refuses %s named .pdf', async (_description, firstBytes) => {
  adapters.fileStore.readFirstBytes.mockResolvedValue(Buffer.from(firstBytes));
  await expect(
    prepareFile(adapters, UID, buildPickedPdf()),
  ).rejects.toMatchObject({ code: 'unsupported_file_type' });
});

test('deletes the temporary copies of an accepted photo', async () => {
  await prepareFile(adapters, UID, buildPickedPhoto());
  expect(adapters.fileStore.deleteTemporaryFile.mock.calls.flat()).toEqual([
    'file:///cache/converted.jpg',
    'file:///cache/picked.jpg',
  ]);
});

test('deletes the temporary copy of a refused file', async () => {
  const pickedFile = buildPickedPdf({ sizeBytes: 6_000_000 });
  await expect(prepareFile(adapters, UID, pickedFile)).rejects.toThrow();
  expect(adapters.fileStore.deleteTemporaryFile).toHaveBeenCalledWith(
    pickedFile.uri,
  );
});
