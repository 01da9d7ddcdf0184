import { DEFAULT_ERROR_MESSAGE, ERROR_MESSAGES } from '@/constants/errorMessages';

/** A failed API call. `status` is undefined when no response arrived. */
export class ApiError extends Error {
	constructor(code, status, message = code) {
		super(message);
		this.name = 'ApiError';
		this.code = code;
		this.status = status;
	}
}

/** Tells whether the server refused a request, so that repeating it cannot succeed. */
export function isRefusal(error) {
	return error.status >= 400 && error.status < 500 && ![401, 408, 429].includes(error.status);
}

/** Returns the user's words for `error`. */
export function getErrorMessage(error) {
	return ERROR_MESSAGES[error.code] ?? DEFAULT_ERROR_MESSAGE;
}
