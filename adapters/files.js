import { Directory, File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';

// The cache directory is excluded from iCloud and Android backups.
const getDownloadDirectory = () => new Directory(Paths.cache, 'downloads');

export const files = {
	/** Resolves to `{ status, uri }`, without `uri` for an HTTP error. A network error rejects. */
	async downloadFile({ url, headers, fileName }) {
		const directory = getDownloadDirectory();
		directory.create({ idempotent: true });
		try {
			const file = await File.downloadFileAsync(url, new File(directory, fileName), {
				headers,
				idempotent: true,
			});
			return { status: 200, uri: file.uri };
		} catch (error) {
			// The library reports the HTTP status only in the message.
			const status = error.message.match(/response has status:? (\d{3})/)?.[1];
			if (!status) throw error;
			return { status: Number(status) };
		}
	},

	/** Resolves once the user is back from the share sheet. */
	shareZipFile: (uri) => shareAsync(uri, { mimeType: 'application/zip' }),

	async deleteDownloads() {
		const directory = getDownloadDirectory();
		if (directory.exists) directory.delete();
	},
};
