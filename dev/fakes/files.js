import axios from 'axios';

function saveInBrowser({ fileName, content }) {
	const link = document.createElement('a');
	link.href = URL.createObjectURL(new Blob([content]));
	link.download = fileName;
	link.click();
}

/** Keeps downloads in memory. In a browser, sharing a file saves it. */
export function createFakeFiles() {
	const downloads = new Map();
	const sharedFileNames = [];

	return {
		async downloadFile({ url, headers, fileName }) {
			const { status, data } = await axios
				.get(url, { headers, responseType: 'arraybuffer' })
				.catch((error) => error.response ?? Promise.reject(error));
			if (status !== 200) return { status };
			const uri = `file:///downloads/${fileName}`;
			downloads.set(uri, { fileName, content: data });
			return { status, uri };
		},
		async shareZipFile(uri) {
			const file = downloads.get(uri);
			sharedFileNames.push(file.fileName);
			if (globalThis.document) saveInBrowser(file);
		},
		deleteDownloads: async () => downloads.clear(),

		countDownloads: () => downloads.size,
		listSharedFileNames: () => sharedFileNames,
	};
}
