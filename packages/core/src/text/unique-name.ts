/** Returns `name` if it is unused, otherwise the first unused result of `formatCopyName`, from 2. */
export function findUniqueName(
  name: string,
  formatCopyName: (copyNumber: number) => string,
  isUsed: (candidate: string) => boolean,
): string {
  let candidate = name;
  for (let copyNumber = 2; isUsed(candidate); copyNumber += 1)
    candidate = formatCopyName(copyNumber);
  return candidate;
}

/** A generated file never replaces an earlier one, which a receiving app may not have read yet. */
export function findUniqueFileName(
  baseName: string,
  extension: string,
  existingFileNames: string[],
): string {
  return findUniqueName(
    `${baseName}.${extension}`,
    (copyNumber) => `${baseName}_${copyNumber}.${extension}`,
    (fileName) => existingFileNames.includes(fileName),
  );
}
