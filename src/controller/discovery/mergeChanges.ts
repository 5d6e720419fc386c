/** Returns `current` itself if no property changes, so that React can skip the render. */
export function mergeChanges<Value extends object>(
  current: Value,
  changes: NoInfer<Partial<Value>>,
): Value {
  const keys = Object.keys(changes) as (keyof Value)[];
  return keys.every((key) => current[key] === changes[key]) ? current : { ...current, ...changes };
}
