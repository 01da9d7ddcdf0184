export function connectWatch() {}
