/** The run in the test suite. */
export const QUICK_RUN = { seed: 1, operations: 4000 };

export function countIn<Name extends string>(values: Record<Name, string>, name: Name): number {
  const text = values[name];
  if (!/^[1-9]\d{0,14}$/.test(text))
    throw new Error(`--${name} must be a whole number above zero, not "${text}".`);
  return Number(text);
}
