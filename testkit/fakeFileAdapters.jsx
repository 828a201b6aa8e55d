import { useEffect, useImperativeHandle } from 'react';
import { View } from 'react-native';
import { buildAttachment } from './factories';

const { sizeBytes: STORED_SIZE_BYTES } = buildAttachment();
const PDF_BYTES = Buffer.from('%PDF-1.7');
const JPEG_BYTES = Buffer.from([0xff, 0xd8, 0xff, 0xe1]);

export function buildPickedPhoto(overrides) {
  return {
    uri: 'file:///cache/picked.jpg',
    sizeBytes: 3_000_000,
    isPhoto: true,
    ...overrides,
  };
}

export function buildPickedPdf(overrides) {
  return {
    uri: 'file:///cache/picked.pdf',
    sizeBytes: STORED_SIZE_BYTES,
    isPhoto: false,
    ...overrides,
  };
}

/** A result of `fileStore.uploadFile`. */
export function buildUploadResponse(body = buildAttachment(), status = 200) {
  return { status, body: JSON.stringify(body) };
}

export function buildPermission(status, overrides) {
  return {
    status,
    granted: status === 'granted',
    canAskAgain: true,
    ...overrides,
  };
}

/** By default the camera is allowed, each picker returns a valid file, and an upload succeeds. */
export function createFakeFileAdapters() {
  return {
    camera: createFakeCamera(),
    convertPhoto: jest.fn(async () => 'file:///cache/converted.jpg'),
    filePicker: {
      pickPhoto: jest.fn(async () => buildPickedPhoto()),
      pickPdf: jest.fn(async () => buildPickedPdf()),
      getPendingPhoto: jest.fn(async () => null),
    },
    fileStore: createFakeFileStore(),
  };
}

function createFakeFileStore() {
  const uris = new Set();
  const getUri = (uid, fileName) => `file:///uploads/${uid}/${fileName}`;
  const listFiles = uid =>
    [...uris].filter(uri => uri.startsWith(getUri(uid, '')));
  return {
    saveFile: jest.fn(async (uid, fileName) => {
      uris.add(getUri(uid, fileName));
      return STORED_SIZE_BYTES;
    }),
    getFileUri: async (uid, fileName) =>
      uris.has(getUri(uid, fileName)) ? getUri(uid, fileName) : null,
    listFileNames: async uid =>
      listFiles(uid).map(uri => uri.split('/').at(-1)),
    uploadFile: jest.fn(async () => buildUploadResponse()),
    readFirstBytes: jest.fn(async (uri, byteCount) =>
      (uri.endsWith('.pdf') ? PDF_BYTES : JPEG_BYTES).subarray(0, byteCount),
    ),
    deleteFile: async (uid, fileName) => uris.delete(getUri(uid, fileName)),
    deleteUserFiles: async uid =>
      listFiles(uid).forEach(uri => uris.delete(uri)),
    deleteTemporaryFile: jest.fn(async () => {}),
    listFiles,
  };
}

function createFakeCamera() {
  const takePictureAsync = jest.fn(async () => ({
    uri: 'file:///cache/camera.jpg',
  }));

  function CameraView({ ref, onCameraReady, ...props }) {
    useImperativeHandle(ref, () => ({ takePictureAsync }));
    useEffect(() => {
      onCameraReady();
    }, [onCameraReady]);
    return <View testID="camera-view" {...props} />;
  }

  return {
    CameraView,
    getPermission: jest.fn(async () => buildPermission('granted')),
    requestPermission: jest.fn(async () => buildPermission('granted')),
    takePictureAsync,
  };
}
