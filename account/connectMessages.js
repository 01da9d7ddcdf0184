export function connectMessages() {}
