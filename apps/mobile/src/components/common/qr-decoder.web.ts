/** The decoder would fetch its WebAssembly from a CDN; the web build ships a copy instead. */
export async function prepareQrDecoder(): Promise<void> {
  const { prepareZXingModule } = await import('barcode-detector');
  prepareZXingModule({ overrides: { locateFile: (name: string) => `/app/${name}` } });
}
