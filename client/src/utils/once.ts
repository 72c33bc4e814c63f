/** Returns a function that calls `create` on first use and returns the same value afterwards. */
export function once<Value extends object>(create: () => Value): () => Value {
  let value: Value | undefined;
  return () => (value ??= create());
}
