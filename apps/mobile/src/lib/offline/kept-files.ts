import { mediaRoutes, routeUrl } from '@after-sales/contract';
import { createStore } from 'zustand/vanilla';
import type { LocalData } from '@/db/local-data';
import { readJson, TRANSFER_TIMEOUT_MS } from '../http';
import type { CallServer } from './server.types';

/** Photos and signatures on this device, and their way to and from the server. */
export class KeptFiles {
  readonly transfers = createStore<Record<string, 'sending' | 'failed' | undefined>>(() => ({}));

  constructor(
    private readonly data: LocalData,
    private readonly call: CallServer
  ) {}

  async keep(key: string, bytes: Uint8Array<ArrayBuffer>, onServer = false): Promise<void> {
    await this.data.files.put(key, bytes);
    await this.data.write([{ shelf: 'files', key, value: { keptAt: Date.now(), onServer } }]);
  }

  /** Uploads those that the server does not have yet or, with `again`, all that are here. */
  async upload(keys: readonly string[], { again = false } = {}): Promise<void> {
    for (const key of keys) {
      if (this.data.now.files.get(key)?.onServer && !again) continue;
      const file = await this.data.files.blob(key);
      if (file) await this.send(key, file);
    }
  }

  async download(key: string): Promise<void> {
    if (this.data.now.files.has(key)) return;
    const path = routeUrl(mediaRoutes.download, { params: { key } });
    const request = { method: 'GET', path, timeoutMs: TRANSFER_TIMEOUT_MS } as const;
    const bytes = await this.call(request, (response) => response.arrayBuffer());
    await this.keep(key, new Uint8Array(bytes), true);
  }

  async remove(key: string): Promise<void> {
    await this.data.files.remove(key);
    await this.data.write([{ shelf: 'files', key }]);
  }

  private async send(key: string, file: Blob): Promise<void> {
    const body = new FormData();
    body.append('file', file);
    const path = routeUrl(mediaRoutes.upload, { query: { id: key } });
    this.transfers.setState({ [key]: 'sending' });
    try {
      await this.call({ method: 'POST', path, body, timeoutMs: TRANSFER_TIMEOUT_MS }, readJson);
      await this.data.write([
        { shelf: 'files', key, value: { keptAt: Date.now(), onServer: true } },
      ]);
      this.transfers.setState({ [key]: undefined });
    } catch (error) {
      this.transfers.setState({ [key]: 'failed' });
      throw error;
    }
  }
}
