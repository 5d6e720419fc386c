import { File } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';

import { shareSheet } from './shareSheet';

jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));

const CONTENT = Uint8Array.of(0xff, 0xfe, 0x41, 0x00);

async function shareFile(fileName) {
  await shareSheet.shareFile({ fileName, mimeType: 'text/csv', content: CONTENT });
  return new File(shareAsync.mock.lastCall[0]);
}

it('shares a file with its name and MIME type', async () => {
  await shareFile('history.csv');

  expect(shareAsync).toHaveBeenLastCalledWith(expect.stringMatching(/^file:.*\/history\.csv$/), {
    mimeType: 'text/csv',
  });
});

it('writes the bytes unchanged', async () => {
  const file = await shareFile('history.csv');

  await expect(file.bytes()).resolves.toEqual(CONTENT);
});

it('deletes the previous export', async () => {
  const previousFile = await shareFile('first.csv');

  await shareFile('second.csv');

  expect(previousFile.exists).toBe(false);
});
