/** The longest name of each kind, in characters. */
const LIMITS = { playlist: 80, folder: 60 } as const;

export type NamedKind = keyof typeof LIMITS;

function tidy(name: string): string[] {
  return [...name.replace(/\p{Cc}+/gu, ' ').trim()];
}

/** What is wrong with a typed name, or null. */
export function nameProblem(kind: NamedKind, name: string): string | null {
  const { length } = tidy(name);
  if (length === 0) return 'Enter a name';
  return length > LIMITS[kind] ? `Use at most ${LIMITS[kind]} characters` : null;
}

/** Makes any text, such as a name from a file, into one that can be stored. */
export function fitName(kind: NamedKind, name: string): string {
  return tidy(name).slice(0, LIMITS[kind]).join('').trimEnd() || `Untitled ${kind}`;
}
