/** A list of tokens that grows. Only the first `length` are in use. */
export interface TokenBuffer {
  tokens: Int32Array;
  length: number;
}

const GROWTH = 1.125;

/** The same array if it holds `size` numbers, or else a larger copy. */
export function withRoom<Numbers extends Int32Array | Uint32Array>(
  numbers: Numbers,
  size: number,
): Numbers {
  if (size <= numbers.length) return numbers;
  const OfSameType = numbers.constructor as new (length: number) => Numbers;
  const larger = new OfSameType(Math.ceil(size * GROWTH));
  larger.set(numbers);
  return larger;
}
