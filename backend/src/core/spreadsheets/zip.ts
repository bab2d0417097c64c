import { pipeline } from 'node:stream';
import { crc32, createDeflateRaw } from 'node:zlib';
import { Zip, type ZipInputFile } from 'fflate';

export type ZipEntry = [name: string, content: AsyncIterable<string> | Iterable<string>];

const DEFLATE = 8;

/** A zip archive, made as fast as it is read. Node's zlib compresses it off the main thread. */
export async function* zipOf(entries: AsyncIterable<ZipEntry>): AsyncGenerator<Uint8Array> {
  const ready: Uint8Array[] = [];
  const zip = new Zip((error, bytes) => {
    if (error) throw error;
    ready.push(bytes);
  });
  for await (const [filename, content] of entries) {
    const file: ZipInputFile = { filename, size: 0, crc: 0, compression: DEFLATE };
    zip.add(file);
    const measured = async function* (): AsyncGenerator<Buffer> {
      for await (const text of content) {
        const bytes = Buffer.from(text);
        file.size += bytes.length;
        file.crc = crc32(bytes, file.crc);
        yield bytes;
      }
    };
    // A failure on either side ends the loop below with its error.
    const deflated: AsyncIterable<Uint8Array<ArrayBuffer>> = pipeline(
      measured,
      createDeflateRaw({ level: 1, chunkSize: 128 * 1024 }),
      () => {}
    );
    for await (const bytes of deflated) {
      file.ondata?.(null, bytes, false);
      yield* ready.splice(0);
    }
    file.ondata?.(null, new Uint8Array(0), true);
    yield* ready.splice(0);
  }
  zip.end();
  yield* ready;
}
