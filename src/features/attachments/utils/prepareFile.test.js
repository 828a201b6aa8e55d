import { createFakeAdapters } from '../../../../testkit/fakeAdapters';
import {
  buildPickedPdf,
  buildPickedPhoto,
} from '../../../../testkit/fakeFileAdapters';
import { saveConvertedPhoto, savePickedFile } from './prepareFile';

const UID = 'resident-1';
let adapters;

beforeEach(() => {
  adapters = createFakeAdapters();
});

test('accepts a file of exactly 5,242,880 bytes', async () => {
  const file = await savePickedFile(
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
      savePickedFile(adapters, UID, buildPickedFile({ sizeBytes: 5_242_881 })),
    ).rejects.toMatchObject({ code: 'file_too_large' });
  },
);

test('marks a photo named .jpg for conversion, since its bytes may be HEIC', async () => {
  const file = await savePickedFile(
    adapters,
    UID,
    buildPickedPhoto({ uri: 'file:///cache/kk.jpg' }),
  );
  expect(file.needsConversion).toBe(true);
});

test.each([
  ['a Word document', 'PK\x03\x04\x14'],
  ['an empty file', ''],
])('refuses %s named .pdf', async (_description, firstBytes) => {
  adapters.fileStore.readFirstBytes.mockResolvedValue(Buffer.from(firstBytes));
  await expect(
    savePickedFile(adapters, UID, buildPickedPdf()),
  ).rejects.toMatchObject({ code: 'unsupported_file_type' });
});

test('deletes the temporary copy of an accepted photo', async () => {
  await savePickedFile(adapters, UID, buildPickedPhoto());
  expect(adapters.fileStore.deleteTemporaryFile).toHaveBeenCalledWith(
    'file:///cache/picked.jpg',
  );
});

test('deletes the temporary copy of a refused file', async () => {
  const pickedFile = buildPickedPdf({ sizeBytes: 6_000_000 });
  await expect(savePickedFile(adapters, UID, pickedFile)).rejects.toThrow();
  expect(adapters.fileStore.deleteTemporaryFile).toHaveBeenCalledWith(
    pickedFile.uri,
  );
});

describe('saveConvertedPhoto', () => {
  const convertOriginal = () =>
    saveConvertedPhoto(adapters, UID, 'photo.original');

  beforeEach(() => adapters.fileStore.saveFile(UID, 'photo.original'));

  test('saves the result of converting the stored original', async () => {
    const file = await convertOriginal();

    expect(adapters.convertPhoto).toHaveBeenCalledWith(
      'file:///uploads/resident-1/photo.original',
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
    expect(await convertOriginal()).toMatchObject({
      mime: 'image/jpeg',
      sizeBytes: 500_000,
    });
  });

  test('deletes the temporary JPEG', async () => {
    await convertOriginal();
    expect(adapters.fileStore.deleteTemporaryFile).toHaveBeenCalledWith(
      'file:///cache/converted.jpg',
    );
  });

  test('refuses a file of another type that cannot be decoded', async () => {
    adapters.fileStore.readFirstBytes.mockResolvedValue(Buffer.from('8BPS'));
    adapters.convertPhoto.mockRejectedValue(new Error('decoding failed'));
    await expect(convertOriginal()).rejects.toMatchObject({
      code: 'unsupported_file_type',
    });
  });

  test.each([
    ['JPEG', '\xFF\xD8\xFF'],
    ['PNG', '\x89PNG'],
  ])('rethrows the conversion error of a %s', async (_type, signature) => {
    const expectedError = new Error('out of memory');
    adapters.fileStore.readFirstBytes.mockResolvedValue(
      Buffer.from(signature, 'latin1'),
    );
    adapters.convertPhoto.mockRejectedValue(expectedError);
    await expect(convertOriginal()).rejects.toBe(expectedError);
  });
});
