export function connectHealth() {}
