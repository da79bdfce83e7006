/** For what is asked again and again. The cap keeps odd input from filling memory. */
export function remembered<Value>(): (key: string, compute: () => Value) => Value {
  const known = new Map<string, Value>();
  return (key, compute) => {
    let value = known.get(key);
    if (value === undefined) {
      if (known.size >= 5_000) known.clear();
      known.set(key, (value = compute()));
    }
    return value;
  };
}
