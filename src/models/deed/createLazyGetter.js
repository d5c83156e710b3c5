/** Returns a function that calls createValue once, on first use, so that importing a module builds no index. */
export function createLazyGetter(createValue) {
  let value;
  return () => {
    value ??= createValue();
    return value;
  };
}
