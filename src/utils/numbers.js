export function clamp(value, min, max) {
  'worklet';
  return Math.min(max, Math.max(min, value));
}

export function roundToDecimals(value, decimalCount) {
  const scale = 10 ** decimalCount;
  return Math.round(value * scale) / scale;
}

export function calculateSum(values) {
  return values.reduce((total, value) => total + value, 0);
}

/** Returns 0 for an empty `values`. */
export function calculateMean(values) {
  return values.length === 0 ? 0 : calculateSum(values) / values.length;
}
