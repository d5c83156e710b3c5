export function sumValues(values) {
  return values.reduce((sum, value) => sum + value, 0);
}
