import { printToFileAsync } from 'expo-print';
import { shareAsync } from 'expo-sharing';
import { deviceSharing } from '../../src/services/sharing/deviceSharing';
import { files } from '../support/fileSystem';

jest.mock('expo-print', () => ({ printToFileAsync: jest.fn() }));
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));
jest.mock('expo-file-system', () => jest.requireActual('../support/fileSystem'));

test('a PDF is printed, named and shared; only the latest is kept, until a wipe', async () => {
  printToFileAsync.mockImplementation(async ({ html }) => {
    files.set('cache/Print/1.pdf', html);
    return { uri: 'cache/Print/1.pdf' };
  });
  await deviceSharing.pdf('<p>One</p>', 'Chart');
  await deviceSharing.pdf('<p>Two</p>', 'Chart');
  expect([...files]).toEqual([['cache/Maya calendar chart.pdf', '<p>Two</p>']]);
  expect(shareAsync).toHaveBeenLastCalledWith(
    'cache/Maya calendar chart.pdf',
    expect.objectContaining({ mimeType: 'application/pdf' }),
  );

  await deviceSharing.forget();
  expect(files.size).toBe(0);
});
