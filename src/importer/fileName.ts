/** An extension has a letter, so "Report 1.2" has none. */
const EXTENSION_PATTERN = /\.(?=\d*[a-z])([a-z\d]{1,8})$/i;

/** Splits `fileName` into its stem and its lower-case extension, which has no dot. */
export function splitFileName(fileName: string): {stem: string; extension: string | null} {
  const match = EXTENSION_PATTERN.exec(fileName);
  return {stem: fileName.slice(0, match?.index), extension: match?.[1]?.toLowerCase() ?? null};
}
