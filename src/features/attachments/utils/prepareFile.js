import {
  FileError,
  JPEG_MIME,
  MAX_FILE_BYTES,
  MAX_PHOTO_EDGE_PIXELS,
  PDF_MIME,
} from './fileRules';

const PDF_SIGNATURE = '%PDF-';
const JPEG_SIGNATURE = '\xFF\xD8\xFF';
const PNG_SIGNATURE = '\x89PNG';

/**
 * Checks `pickedFile` and saves it unchanged in the file store of `uid`.
 * Rejects with a FileError when the file breaks the size or type rule.
 * @param {import('../../../adapters/filePicker').PickedFile} pickedFile
 */
export async function savePickedFile(adapters, uid, pickedFile) {
  try {
    if (pickedFile.sizeBytes > MAX_FILE_BYTES) {
      throw new FileError(
        'file_too_large',
        `sizeBytes is ${pickedFile.sizeBytes}, expected at most ${MAX_FILE_BYTES}`,
      );
    }
    return pickedFile.isPhoto
      ? await saveOriginalPhoto(adapters, uid, pickedFile.uri)
      : await savePdf(adapters, uid, pickedFile.uri);
  } finally {
    await adapters.fileStore.deleteTemporaryFile(pickedFile.uri);
  }
}

/** Saves a downscaled JPEG, without metadata, of the stored photo `fileName`. */
export async function saveConvertedPhoto(adapters, uid, fileName) {
  const originalUri = await getStoredFileUri(adapters.fileStore, uid, fileName);
  const jpegUri = await convertToJpeg(adapters, originalUri);
  try {
    const file = await saveFile(adapters, uid, jpegUri, 'jpg');
    return { ...file, mime: JPEG_MIME };
  } finally {
    await adapters.fileStore.deleteTemporaryFile(jpegUri);
  }
}

export async function getStoredFileUri(fileStore, uid, fileName) {
  const uri = await fileStore.getFileUri(uid, fileName);
  if (uri) return uri;
  throw new FileError(
    'file_missing',
    `file ${fileName} is not in the file store`,
  );
}

async function saveOriginalPhoto(adapters, uid, uri) {
  // The native decoders detect the format from the bytes and ignore the extension.
  const file = await saveFile(adapters, uid, uri, 'original');
  return { ...file, needsConversion: true, conversionAttemptCount: 0 };
}

async function convertToJpeg({ convertPhoto, fileStore }, uri) {
  try {
    return await convertPhoto(uri, MAX_PHOTO_EDGE_PIXELS);
  } catch (cause) {
    const isAllowedType =
      (await hasSignature(fileStore, uri, JPEG_SIGNATURE)) ||
      (await hasSignature(fileStore, uri, PNG_SIGNATURE));
    if (isAllowedType) throw cause;
    throw new FileError(
      'unsupported_file_type',
      'file is neither JPEG nor PNG, and cannot be decoded as an image',
      { cause },
    );
  }
}

// A picker derives the type from the file's name, so only the bytes can confirm it.
async function savePdf(adapters, uid, uri) {
  if (!(await hasSignature(adapters.fileStore, uri, PDF_SIGNATURE))) {
    throw new FileError(
      'unsupported_file_type',
      `file does not start with ${PDF_SIGNATURE}`,
    );
  }
  const file = await saveFile(adapters, uid, uri, 'pdf');
  return { ...file, mime: PDF_MIME };
}

async function hasSignature(fileStore, uri, signature) {
  const firstBytes = await fileStore.readFirstBytes(uri, signature.length);
  return String.fromCharCode(...firstBytes) === signature;
}

async function saveFile({ crypto, fileStore }, uid, uri, extension) {
  const id = crypto.generateId();
  const fileName = `${id}.${extension}`;
  const sizeBytes = await fileStore.saveFile(uid, fileName, uri);
  return { id, fileName, sizeBytes };
}
