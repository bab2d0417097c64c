// Tags share one cell. One that holds a separator stands in quotes.

export function splitTags(cell: string): string[] {
  return [...cell.matchAll(/\s*"((?:[^"]|"")*)"|[^,;|，；、\n]+/g)]
    .map(([bare, quoted]) => (quoted?.replaceAll('""', '"') ?? bare).trim())
    .filter(Boolean);
}

export function joinTags(tags: string[]): string {
  return tags
    .map((tag) => (/[",;|，；、\n]/.test(tag) ? `"${tag.replaceAll('"', '""')}"` : tag))
    .join(', ');
}
