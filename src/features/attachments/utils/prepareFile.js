import {
  FileError,
  JPEG_MIME,
  MAX_FILE_BYTES,
  MAX_PHOTO_EDGE_PIXELS,
  PDF_MIME,
} from './fileRules';

const PDF_SIGNATURE = '%PDF-';

/**
 * Checks and converts `pickedFile`, and saves the result in the file store of `uid`.
 * Rejects with a FileError when the file breaks the size or type rule.
 * @param {import('../../../adapters/filePicker').PickedFile} pickedFile
 */
export async function prepareFile(adapters, uid, pickedFile) {
  try {
    if (pickedFile.sizeBytes > MAX_FILE_BYTES) {
      throw new FileError(
        'file_too_large',
        `sizeBytes is ${pickedFile.sizeBytes}, expected at most ${MAX_FILE_BYTES}`,
      );
    }
    const savePickedFile = pickedFile.isPhoto ? savePhoto : savePdf;
    return await savePickedFile(adapters, uid, pickedFile.uri);
  } finally {
    await adapters.fileStore.deleteTemporaryFile(pickedFile.uri);
  }
}

async function savePhoto(adapters, uid, uri) {
  const jpegUri = await adapters
    .convertPhoto(uri, MAX_PHOTO_EDGE_PIXELS)
    .catch(cause => {
      throw new FileError(
        'unsupported_file_type',
        'file cannot be decoded as an image',
        { cause },
      );
    });
  try {
    return await saveFile(adapters, uid, {
      uri: jpegUri,
      mime: JPEG_MIME,
      extension: 'jpg',
    });
  } finally {
    await adapters.fileStore.deleteTemporaryFile(jpegUri);
  }
}

// A picker derives the type from the file's name, so only the bytes can confirm it.
async function savePdf(adapters, uid, uri) {
  const firstBytes = await adapters.fileStore.readFirstBytes(
    uri,
    PDF_SIGNATURE.length,
  );
  if (String.fromCharCode(...firstBytes) !== PDF_SIGNATURE) {
    throw new FileError(
      'unsupported_file_type',
      `file does not start with ${PDF_SIGNATURE}`,
    );
  }
  return saveFile(adapters, uid, { uri, mime: PDF_MIME, extension: 'pdf' });
}

async function saveFile({ crypto, fileStore }, uid, { uri, mime, extension }) {
  const id = crypto.generateId();
  const fileName = `${id}.${extension}`;
  const sizeBytes = await fileStore.saveFile(uid, fileName, uri);
  return { id, fileName, mime, sizeBytes };
}
