export function ChatActions() {
	return null;
}
