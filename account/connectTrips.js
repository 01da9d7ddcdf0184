export function connectTrips() {}
