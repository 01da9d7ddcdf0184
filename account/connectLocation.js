export function connectLocation() {}
