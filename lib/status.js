export function formatStatus({ emoji, text }) {
	return `${emoji} ${text}`.trim();
}
