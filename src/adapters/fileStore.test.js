import { File, Paths } from 'expo-file-system';
import { fileStore } from './fileStore';

function createTemporaryFile(content = '%PDF-1.7') {
  const file = new File(Paths.cache, 'picked.pdf');
  file.create({ overwrite: true });
  file.write(content);
  return file;
}

beforeEach(async () => {
  await fileStore.deleteUserFiles('user-a');
  await fileStore.deleteUserFiles('user-b');
});

test('saves a file under the document directory, which the system does not purge', async () => {
  await fileStore.saveFile('user-a', '1.pdf', createTemporaryFile().uri);
  expect(await fileStore.getFileUri('user-a', '1.pdf')).toBe(
    new File(Paths.document, 'uploads/user-a/1.pdf').uri,
  );
});

test('returns the size of the saved file', async () => {
  expect(
    await fileStore.saveFile(
      'user-a',
      '1.pdf',
      createTemporaryFile('12345').uri,
    ),
  ).toBe(5);
});

test('lists the file names of one user only', async () => {
  await fileStore.saveFile('user-a', '1.pdf', createTemporaryFile().uri);
  await fileStore.saveFile('user-b', '2.pdf', createTemporaryFile().uri);
  expect(await fileStore.listFileNames('user-a')).toEqual(['1.pdf']);
});

test('lists no file name for a user without a directory', async () => {
  expect(await fileStore.listFileNames('user-a')).toEqual([]);
});

test('deletes the files of one user only', async () => {
  await fileStore.saveFile('user-a', '1.pdf', createTemporaryFile().uri);
  await fileStore.saveFile('user-b', '1.pdf', createTemporaryFile().uri);

  await fileStore.deleteUserFiles('user-a');

  expect(await fileStore.getFileUri('user-a', '1.pdf')).toBeNull();
  expect(await fileStore.getFileUri('user-b', '1.pdf')).not.toBeNull();
});

test('ignores the deletion of a missing file', async () => {
  await expect(
    fileStore.deleteFile('user-a', 'missing.pdf'),
  ).resolves.toBeUndefined();
});

test('reads only the first bytes', async () => {
  const bytes = await fileStore.readFirstBytes(
    createTemporaryFile('%PDF-1.7').uri,
    5,
  );
  expect(String.fromCharCode(...bytes)).toBe('%PDF-');
});

test('uploads with PUT and reports the bytes sent', async () => {
  const upload = jest
    .spyOn(File.prototype, 'upload')
    .mockImplementation(async (_url, options) =>
      options.onProgress({ bytesSent: 3, totalBytes: 8 }),
    );
  const onProgress = jest.fn();

  await fileStore.uploadFile(createTemporaryFile().uri, {
    url: 'https://lontar.example/upload',
    mime: 'application/pdf',
    onProgress,
  });

  expect(upload).toHaveBeenCalledWith(
    'https://lontar.example/upload',
    expect.objectContaining({ httpMethod: 'PUT' }),
  );
  expect(onProgress).toHaveBeenCalledWith(3);
});

test('uploads in a foreground session, which times out on iOS', async () => {
  const upload = jest.spyOn(File.prototype, 'upload').mockResolvedValue({});
  await fileStore.uploadFile(createTemporaryFile().uri, {});
  expect(upload.mock.lastCall[1].sessionType).toBe('foreground');
});
