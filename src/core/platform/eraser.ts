export interface Eraser {
  /** Removes the store's own file. The `KeyValueStore` carries on with a new, empty one. */
  eraseStore(): void;
  /** Removes picked copies, and exports too old for another app to be reading still. */
  clearCache(): void;
}
