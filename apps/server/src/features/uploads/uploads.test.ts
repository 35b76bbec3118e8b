import sharp from 'sharp';
import { expect, test } from 'vitest';
import { fileForm } from '../../testing/file-form.ts';
import { refusalOf, useTestServer } from '../../testing/test-server.ts';

const server = useTestServer();
const picture = (width, height) => sharp({ create: { width, height, channels: 3, background: 'green' } });

function upload(customer, bytes) {
  const form = fileForm(bytes, 'photo.jpg');
  return customer.api('POST /v1/uploads', { query: { purpose: 'chat_photo' }, form });
}

test('a photo is bounded, stripped of its location, encrypted and private', async () => {
  const [ada, bola] = [await server.customer(), await server.customer()];
  const located = await picture(3200, 1600)
    .withExif({ IFD3: { GPSLatitudeRef: 'N', GPSLatitude: '6/1 27/1 0/1' } })
    .jpeg()
    .toBuffer();
  const params = await upload(ada, located);

  const stored = Buffer.from(await (await ada.api('GET /v1/uploads/:id', { params })).arrayBuffer());
  const { format, width, exif } = await sharp(stored).metadata();
  expect({ format, width, exif }).toEqual({ format: 'jpeg', width: 1600, exif: undefined });
  const { sealedBytes } = await server.context.db.selectFrom('files').selectAll().executeTakeFirstOrThrow();
  expect(Buffer.from(sealedBytes).includes(stored.subarray(0, 32))).toBe(false);
  expect(await refusalOf(bola.api('GET /v1/uploads/:id', { params }))).toMatchObject({ code: 'not_found' });
});

test.each([
  ['text', async () => 'not a photo', 'invalid_input'],
  ['nothing', async () => '', 'invalid_input'],
  ['an SVG', async () => '<svg xmlns="http://www.w3.org/2000/svg" width="9" height="9"/>', 'invalid_input'],
  ['half a JPEG', async () => (await picture(900, 900).jpeg().toBuffer()).subarray(0, 900), 'invalid_input'],
  ['too many pixels', () => picture(9000, 9000).png().toBuffer(), 'invalid_input'],
  ['too many bytes', async () => Buffer.alloc(10 * 1024 * 1024 + 1), 'too_large'],
])('%s is refused', async (_kind, make, code) => {
  expect(await refusalOf(upload(await server.customer(), await make()))).toMatchObject({
    code,
    field: 'file',
  });
});
