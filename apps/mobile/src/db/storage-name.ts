/** Each user of each server has a database and a folder of their own. The name is stable. */
export function storageName(serverUrl: string, userId: string): string {
  return `after-sales-${userId}-${serverUrl.toLowerCase().replace(/[^a-z0-9]+/g, '_')}`;
}
