import { File } from 'expo-file-system';

import { files } from '@/adapters/files';

jest.mock('expo-file-system', () => ({
	Paths: { cache: 'file:///cache' },
	Directory: jest.fn(() => ({ create: jest.fn() })),
	File: Object.assign(jest.fn(), { downloadFileAsync: jest.fn() }),
}));
jest.mock('expo-sharing', () => ({}));

const REQUEST = { url: 'http://127.0.0.1/api/me/export', headers: {}, fileName: 'export.zip' };

test('a download resolves to the URI of the file', async () => {
	File.downloadFileAsync.mockResolvedValue({ uri: 'file:///cache/downloads/export.zip' });

	expect(await files.downloadFile(REQUEST)).toEqual({
		status: 200,
		uri: 'file:///cache/downloads/export.zip',
	});
});

test.each([
	['iOS', 'Unable to download a file: response has status 429'],
	['Android', 'Unable to download a file: response has status: 429'],
])('an HTTP error on %s resolves to its status', async (_, message) => {
	File.downloadFileAsync.mockRejectedValue(new Error(message));

	expect(await files.downloadFile(REQUEST)).toEqual({ status: 429 });
});

test('a network error rejects', async () => {
	File.downloadFileAsync.mockRejectedValue(new Error('Unable to download a file: no response'));

	await expect(files.downloadFile(REQUEST)).rejects.toThrow('no response');
});
