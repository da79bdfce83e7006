type Key = string | number;

/** For what is asked again and again. The cap keeps odd input from filling memory. */
export function remembered<Value>(): (key: Key, compute: () => Value) => Value {
  const known = new Map<Key, Value>();
  return (key, compute) => {
    let value = known.get(key);
    if (value === undefined) {
      if (known.size >= 5_000) known.clear();
      known.set(key, (value = compute()));
    }
    return value;
  };
}

/** A function of two values that remembers its answers. Joining them into one key would cost more than the rest. */
export function rememberedByBoth<First extends Key, Second extends Key, Value>(
  compute: (first: First, second: Second) => Value,
): (first: First, second: Second) => Value {
  const bySecond = remembered<ReturnType<typeof remembered<Value>>>();
  return (first, second) => bySecond(second, remembered)(first, () => compute(first, second));
}
