/** Phones decode QR codes natively. */
export function prepareQrDecoder(): Promise<void> {
  return Promise.resolve();
}
