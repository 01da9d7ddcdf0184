export function connectBilling() {}
