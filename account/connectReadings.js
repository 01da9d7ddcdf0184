export function connectReadings() {}
