const UUID = /[0-9a-f]{8}(?:-[0-9a-f]{4}){3}-[0-9a-f]{12}/;

/** The id in a pasted profile link, if there is one. */
export function memberIdIn(text: string): string | null {
  return UUID.exec(text.toLowerCase())?.[0] ?? null;
}
