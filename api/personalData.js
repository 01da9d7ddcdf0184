import { AxiosError } from 'axios';

import { ApiError } from '@/lib/errors';

/**
 * Builds an axios adapter that leaves the transfer to `downloadFile`, which streams it to disk and
 * has no overall timeout. The request keeps the client's access token and its refresh after a 401.
 */
function createDownloadAdapter(downloadFile) {
	return async (config) => {
		const { status, uri } = await downloadFile({
			url: config.baseURL + config.url,
			headers: { Authorization: config.headers.Authorization },
		}).catch((error) => {
			// The transfer does not tell a lost connection from a full disk.
			throw new ApiError('download_failed', undefined, error.message);
		});
		if (uri) return { config, status, data: { uri } };
		// A failed download reports its status, but not its body.
		const response = { status, data: status === 429 ? { code: 'rate_limited' } : undefined };
		throw new AxiosError(`Download failed with ${status}`, undefined, config, undefined, response);
	};
}

export function createPersonalDataApi(sendRequest) {
	return {
		/**
		 * Downloads the zip archive with `downloadFile({ url, headers })`, which resolves to the
		 * response's `status` and, after a success, the file's `uri`.
		 * @type {(downloadFile: Function) => Promise<{ uri: string }>}
		 */
		downloadExport: (downloadFile) =>
			sendRequest({ url: '/me/export', adapter: createDownloadAdapter(downloadFile) }),
		deleteHealthHistory: () => sendRequest({ method: 'DELETE', url: '/me/readings' }),
		deleteLocationHistory: () => sendRequest({ method: 'DELETE', url: '/me/locations' }),
	};
}
