/** Converts a display name such as `Let’s Go!` to an id such as `lets-go`. */
export function convertToId(name: string): string {
  const words = name
    .normalize('NFD')
    .replace(/[\p{M}’.]/gu, '')
    .toLowerCase()
    .match(/[a-z0-9]+/g);
  return (words ?? []).join('-');
}
