/** Written by `scripts/icon-outlines.js` whenever Metro starts. */
declare module 'icon-outlines' {
  const outlines: { grid: number; paths: Record<string, string | undefined> };
  export default outlines;
}
