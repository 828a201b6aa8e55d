import { ImageManipulator } from 'expo-image-manipulator';
import { convertPhoto } from './convertPhoto';

jest.mock('expo-image-manipulator', () => ({
  ImageManipulator: { manipulate: jest.fn() },
  SaveFormat: { JPEG: 'jpeg' },
}));

function mockPhoto(width, height) {
  const image = {
    width,
    height,
    release: jest.fn(),
    saveAsync: jest.fn(async () => ({ uri: 'file:///converted.jpg' })),
  };
  const context = {
    release: jest.fn(),
    resize: jest.fn(),
    renderAsync: async () => image,
  };
  ImageManipulator.manipulate.mockReturnValue(context);
  return { context, image };
}

test.each([
  [4000, 3000, { width: 2000 }],
  [3000, 4000, { height: 2000 }],
])(
  'limits the long edge of a %d by %d photo',
  async (width, height, expectedSize) => {
    const { context } = mockPhoto(width, height);
    await convertPhoto('file:///photo.jpg', 2000);
    expect(context.resize).toHaveBeenCalledWith(expectedSize);
  },
);

test('does not enlarge a small photo', async () => {
  const { context } = mockPhoto(900, 600);
  await convertPhoto('file:///photo.jpg', 2000);
  expect(context.resize).not.toHaveBeenCalled();
});

test('encodes a small photo as JPEG too', async () => {
  const { image } = mockPhoto(900, 600);
  expect(await convertPhoto('file:///photo.heic', 2000)).toBe(
    'file:///converted.jpg',
  );
  expect(image.saveAsync).toHaveBeenCalledWith(
    expect.objectContaining({ format: 'jpeg' }),
  );
});

test('releases the bitmaps when encoding fails', async () => {
  const { context, image } = mockPhoto(4000, 3000);
  image.saveAsync.mockRejectedValue(new Error('disk is full'));

  await expect(convertPhoto('file:///photo.jpg', 2000)).rejects.toThrow(
    'disk is full',
  );

  expect(context.release).toHaveBeenCalled();
  expect(image.release).toHaveBeenCalledTimes(2);
});
