function addReferencedPaths(value: object, paths: Set<string>, visited: Set<object>): void {
  if (visited.has(value)) return;
  visited.add(value);
  for (const field in value) {
    const child: unknown = value[field as keyof object];
    if (typeof child === 'object' && child !== null) addReferencedPaths(child, paths, visited);
    else if (typeof child === 'string' && field.endsWith('Uri')) paths.add(child);
  }
}

/** Returns the values of all `*Uri` fields in `value`, at any depth. */
export function collectReferencedPaths(value: object): Set<string> {
  const paths = new Set<string>();
  addReferencedPaths(value, paths, new Set());
  return paths;
}
