/** For what is asked again and again. The cap keeps odd input from filling memory. */
export function remembered<Value>(): (key: string, compute: () => Value) => Value {
  const known = new Map<string, Value>();
  return (key, compute) => {
    if (!known.has(key)) {
      if (known.size >= 5_000) known.clear();
      known.set(key, compute());
    }
    return known.get(key) as Value;
  };
}
