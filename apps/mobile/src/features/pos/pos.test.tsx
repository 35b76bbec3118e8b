import { expect, test } from '@jest/globals';
import { act, fireEvent, screen } from '@testing-library/react-native';
import { openApp, press } from '../../testing/phone';

test('a terminal is linked from the Business tab, however its codes are typed', async () => {
  const asked: unknown[] = [];
  const terminal = {
    id: 'terminal-1',
    serial: '98220417',
    terminalId: '2058LA07',
    label: 'POS 2058LA07',
    status: 'pending_link',
  };
  await openApp(
    {},
    {
      'GET /v1/pos/terminals': () => ({ items: [] }),
      'GET /v1/pos/terminals/:id': () => terminal,
      'POST /v1/pos/terminals': ({ body }) => (asked.push(body), terminal),
    },
  );
  await act(async () => fireEvent.press(screen.getByText('Business')));
  await press('Link a terminal');
  fireEvent.changeText(screen.getByLabelText('Serial number'), 'S/N 9822-0417');
  await press('Link terminal');
  expect(screen.getByText(/Enter the terminal ID/)).toBeTruthy();

  fireEvent.changeText(screen.getByLabelText('Terminal ID'), '2058 la07');
  await press('Link terminal');
  expect(await screen.findByText('We are confirming that it is yours')).toBeTruthy();
  expect(asked).toEqual([{ serial: '98220417', terminalId: '2058LA07', label: '' }]);
});
