/** Returns a zeroed `TypedArray` that worker threads receive without a copy. */
export function createSharedArray(TypedArray, length) {
  return new TypedArray(new SharedArrayBuffer(length * TypedArray.BYTES_PER_ELEMENT));
}

export function copyToSharedArray(TypedArray, values) {
  const array = createSharedArray(TypedArray, values.length);
  array.set(values);
  return array;
}
