export function measureError(actual, expected) {
  return Math.abs(Number(actual) - Number(expected));
}

export function measureErrorSeconds(actualTime, expectedTime) {
  return measureError(actualTime, new Date(expectedTime)) / 1000;
}
