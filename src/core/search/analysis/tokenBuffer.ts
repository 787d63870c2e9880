/** A list of tokens that grows. Only the first `length` are in use. */
export interface TokenBuffer {
  tokens: Int32Array;
  length: number;
}

/** The same array if it holds `size` numbers, or else a larger copy. */
export function withRoom(numbers: Int32Array, size: number): Int32Array {
  if (size <= numbers.length) return numbers;
  const larger = new Int32Array(Math.max(size, Math.ceil(numbers.length * 1.5)));
  larger.set(numbers);
  return larger;
}
