/** Returns "ABCD 2345", which is easier to read aloud. */
export function formatInviteCode(inviteCode) {
	return `${inviteCode.slice(0, 4)} ${inviteCode.slice(4)}`;
}

export function buildInvitationText(inviteCode) {
	return `Join my circle on Nearbeat: nearbeat://invite/${inviteCode}\nOr enter my code: ${formatInviteCode(inviteCode)}`;
}
