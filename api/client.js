import { create } from 'axios';

import { SECOND_MS } from '@/constants/time';
import { ApiError } from '@/lib/errors';

const REQUEST_TIMEOUT_MS = 15 * SECOND_MS;

function convertError({ code, response }) {
	if (response) {
		return new ApiError(
			response.data?.code ?? 'server_error',
			response.status,
			response.data?.message,
		);
	}
	return new ApiError(['ECONNABORTED', 'ETIMEDOUT'].includes(code) ? 'timeout' : 'offline');
}

/**
 * Creates a function that takes an axios request config and resolves to the response body.
 * It rejects with an `ApiError`.
 */
export function createPublicClient({ serverUrl, hasNetwork, onReachabilityChange }) {
	const http = create({ baseURL: `${serverUrl}/api`, timeout: REQUEST_TIMEOUT_MS });

	return async function sendRequest(config) {
		if (!hasNetwork()) throw new ApiError('offline');
		try {
			const response = await http.request(config);
			onReachabilityChange(true);
			return response.data;
		} catch (axiosError) {
			if (axiosError instanceof ApiError) throw axiosError;
			const error = convertError(axiosError);
			onReachabilityChange(error.code !== 'offline');
			throw error;
		}
	};
}

/** Adds the access token to `sendRequest`, and repeats a request once after a 401 and a refresh. */
export function createAuthorizedClient(sendRequest, { getAccessToken, refreshAccessToken }) {
	function sendWithToken(config, accessToken) {
		const headers = { ...config.headers, Authorization: `Bearer ${accessToken}` };
		return sendRequest({ ...config, headers });
	}

	return async function sendAuthorizedRequest(config) {
		const accessToken = getAccessToken();
		try {
			return await sendWithToken(config, accessToken);
		} catch (error) {
			if (error.status !== 401) throw error;
			return sendWithToken(config, await refreshAccessToken(accessToken));
		}
	};
}
