import { expect, jest, test } from '@jest/globals';
import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import ImagePicker from 'react-native-image-crop-picker';
import { refuse } from '../../testing/fake-server';
import { openApp, press, setNetwork } from '../../testing/phone';
import { files } from '../../testing/phone-storage';
import { outgoing } from './queue';

async function write(text: string) {
  fireEvent.changeText(await screen.findByLabelText('Message'), text);
  await press('Send message');
}

test('queued messages go in order once online, and one that is refused does not hold up the rest', async () => {
  const posted: unknown[] = [];
  await openApp(
    {},
    {
      'GET /v1/chat/messages': () => ({ items: [], nextCursor: null }),
      'POST /v1/uploads': () => ({ id: 'photo-1' }),
      'POST /v1/chat/messages': ({ body }) => {
        posted.push([body.text, body.photoId]);
        return body.text === 'refused'
          ? refuse('invalid_input')
          : { ...body, id: body.clientId, sentAt: '2027-01-06T09:00:00Z' };
      },
    },
  );
  await press('Chat with support');
  await setNetwork(false);

  files.set('file:///picked.jpg', 'pixels');
  jest.mocked(ImagePicker.openPicker).mockResolvedValue({ path: '/picked.jpg' } as never);
  await press('Attach a photo');
  await press(/Choose from your photos/);
  await screen.findByRole('button', { name: 'Remove photo' });
  // The picker's own file is temporary.
  files.delete('file:///picked.jpg');
  for (const text of ['first', 'refused', 'last']) await write(text);
  expect(posted).toEqual([]);

  await setNetwork(true);
  await waitFor(() => expect(outgoing.queue.at(-1)?.sent).toBeDefined());
  expect(posted).toEqual([
    ['first', 'photo-1'],
    ['refused', undefined],
    ['last', undefined],
  ]);
  expect(outgoing.queue.map(({ failure }) => failure)).toEqual([undefined, 'invalid_input', undefined]);
}, 60_000);
