import { ApiError } from '@/lib/errors';

export function createAccountRequiredError() {
	return new ApiError('account_required', 403);
}

/** Stands in for any action that would change something. */
export async function refuseAction() {
	throw createAccountRequiredError();
}
