/** Returns `name` if it is unused, otherwise the first unused `numberName(2)`, `numberName(3)`… */
export function findUniqueName(
  name: string,
  numberName: (copyNumber: number) => string,
  isUsed: (candidate: string) => boolean,
): string {
  let candidate = name;
  for (let copyNumber = 2; isUsed(candidate); copyNumber += 1) candidate = numberName(copyNumber);
  return candidate;
}
