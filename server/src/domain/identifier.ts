import { normalizeCode } from "@lamplight/contracts";

/**
 * One spelling for each card number or username. The library system ignores case, accents,
 * character width, format characters and the script of digits when it matches them.
 */
export function foldIdentifier(identifier: string): string {
  return normalizeCode(identifier.normalize("NFKD").replace(/\p{M}/gu, "")).toUpperCase();
}

export function isSameIdentifier(first: string, second: string): boolean {
  return foldIdentifier(first) === foldIdentifier(second);
}
