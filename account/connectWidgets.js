export function connectWidgets() {}
