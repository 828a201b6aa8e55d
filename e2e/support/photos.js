import { readFileSync } from 'node:fs';
import { DOCUMENT_IMAGE_PATH } from './applications';

/** Draws a 12-megapixel JPEG of a page of small print: tilted, unevenly lit, with seeded sensor noise. */
export async function generateTextPhoto(page) {
  const dataUrl = await page.evaluate(() => {
    const canvas = Object.assign(document.createElement('canvas'), {
      width: 3000,
      height: 4000,
    });
    const context = canvas.getContext('2d');
    context.fillStyle = '#6b5b4b';
    context.fillRect(0, 0, 3000, 4000);
    context.rotate(0.02);
    context.fillStyle = '#eeeae0';
    context.fillRect(220, 110, 2640, 3730);
    context.fillStyle = '#26262b';
    // 40 px on this sheet equals 9 pt on A4.
    context.font = '40px sans-serif';
    for (let row = 1; row <= 40; row += 1) {
      context.fillText(
        `${row}. SITI RAHMA CONTOH   99999952039090${row + 10}   PEREMPUAN   SUKAMAJU   12-03-1990   GURU   KAWIN TERCATAT`,
        360,
        260 + row * 84,
      );
    }

    const image = context.getImageData(0, 0, 3000, 4000);
    let seed = 1;
    for (let index = 0; index < image.data.length; index += 4) {
      seed = (seed * 16_807) % 2_147_483_647;
      const noise = (seed / 2_147_483_647 - 0.5) * 24;
      const brightness = 1 - (0.25 * index) / image.data.length;
      for (let channel = index; channel < index + 3; channel += 1) {
        image.data[channel] = image.data[channel] * brightness + noise;
      }
    }
    context.putImageData(image, 0, 0);
    return canvas.toDataURL('image/jpeg', 0.9);
  });
  return {
    name: 'photo.jpg',
    mimeType: 'image/jpeg',
    buffer: Buffer.from(dataUrl.split(',')[1], 'base64'),
  };
}

/** Decodes `bytes` and returns the image's size and the red value of its pixel at `point`. */
export function inspectImage(page, bytes, point = { x: 0, y: 0 }) {
  return page.evaluate(
    async ({ base64, x, y }) => {
      const response = await fetch(`data:;base64,${base64}`);
      const image = await createImageBitmap(await response.blob());
      const context = new OffscreenCanvas(1, 1).getContext('2d');
      context.drawImage(image, -x, -y);
      const [red] = context.getImageData(0, 0, 1, 1).data;
      return { width: image.width, height: image.height, red };
    },
    { base64: bytes.toString('base64'), ...point },
  );
}

/** Grants the camera permission and makes the camera see the sample document on a table. */
export async function installFakeCamera(page) {
  await page.context().grantPermissions(['camera']);
  await page.addInitScript(
    base64 => {
      navigator.mediaDevices.getUserMedia = async () => {
        const image = Object.assign(new Image(), {
          src: `data:image/png;base64,${base64}`,
        });
        await image.decode();
        const canvas = Object.assign(document.createElement('canvas'), {
          width: 1200,
          height: 1600,
        });
        const context = canvas.getContext('2d');
        context.fillStyle = '#6b5b4b';
        // A canvas stream emits a frame only when the canvas is drawn.
        setInterval(() => {
          context.fillRect(0, 0, 1200, 1600);
          context.drawImage(image, 150, 500);
        }, 200);
        // expo-camera mirrors the preview of a track that does not report facing away.
        MediaStreamTrack.prototype.getSettings = () => ({
          facingMode: 'environment',
        });
        return canvas.captureStream();
      };
    },
    readFileSync(DOCUMENT_IMAGE_PATH, 'base64'),
  );
}
