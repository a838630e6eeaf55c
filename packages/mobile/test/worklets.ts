// Finds calls that work in Jest and the browser, but throw on a phone's UI thread.

type Worklet = { name: string; __workletHash?: number; __closure?: object };

/** Names the plain functions that `worklet` captures, at any call depth. */
export function findPlainFunctions(
  worklet: Worklet,
  visited = new Set<unknown>()
): string[] {
  if (visited.has(worklet)) return [];
  visited.add(worklet);
  if (worklet.__workletHash === undefined) return [worklet.name];
  return Object.values(worklet.__closure ?? {}).flatMap((value: unknown) =>
    typeof value === 'function' ? findPlainFunctions(value, visited) : []
  );
}
