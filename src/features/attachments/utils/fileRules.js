export const MAX_FILE_BYTES = 5 * 1024 * 1024;

// An A4 page at this size has about 170 dpi, which keeps a family card's small print legible.
export const MAX_PHOTO_EDGE_PIXELS = 2000;

export const JPEG_MIME = 'image/jpeg';
export const PDF_MIME = 'application/pdf';

/** A file that cannot be attached. As on an ApiError, `code` selects the user's message. */
export class FileError extends Error {
  constructor(code, message, options) {
    super(message, options);
    this.name = 'FileError';
    this.code = code;
  }
}
