// Each has a contrast of at least 4.5 with white.
export const AVATAR_COLORS = ['#C2417A', '#2F6FD0', '#B25A12', '#23806B', '#6B54CE', '#566370'];

/** Derives a stable colour from a user id. */
export function getAvatarColor(userId) {
	return AVATAR_COLORS[parseInt(userId.slice(-6), 16) % AVATAR_COLORS.length];
}
