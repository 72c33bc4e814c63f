/**
 * One spelling for each card number or username. The library system ignores case, accents and
 * character width when it matches them.
 */
export function foldIdentifier(identifier: string): string {
  return identifier.normalize("NFKD").replace(/\p{M}/gu, "").toUpperCase().trim();
}

export function isSameIdentifier(first: string, second: string): boolean {
  return foldIdentifier(first) === foldIdentifier(second);
}
