export function connectNotifications() {}
