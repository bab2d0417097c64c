import { createStore } from 'zustand/vanilla';
import { LocalData, type TypedChange } from '@/db/local-data';
import type { DeviceStorage } from '@/db/storage.types';
import { inRounds } from '../rounds';
import { CacheSync } from './cache-sync';
import { KeptFiles } from './kept-files';
import type { CallServer } from './server.types';
import { StepQueue } from './step-queue';
import { StepSender } from './step-sender';

interface WorkspaceOptions {
  storage: DeviceStorage;
  call: CallServer;
  userId: string;
  /** Engineers keep their orders on the device; other roles only photos and drafts. */
  keepsOrders: boolean;
  newId: () => string;
  /** Awaited before sent steps stop being shown, so that their results are on screen by then. */
  refreshScreens?: () => Promise<void>;
}

/** Everything that one user has on this device. It knows nothing of React or of the platform. */
export class Workspace {
  readonly files: KeptFiles;
  readonly sender: StepSender;
  readonly queue: StepQueue;
  readonly cache: CacheSync;
  readonly status = createStore<{ syncing: boolean; failure: Error | null }>(() => ({
    syncing: false,
    failure: null,
  }));

  private constructor(
    readonly data: LocalData,
    private readonly options: WorkspaceOptions
  ) {
    const { call, newId, userId } = options;
    this.files = new KeptFiles(data, call);
    this.sender = new StepSender(data, this.files, call, newId());
    this.queue = new StepQueue(data, this.sender, newId);
    this.cache = new CacheSync(data, this.files, call, userId);
  }

  static async open(options: WorkspaceOptions): Promise<Workspace> {
    return new Workspace(await LocalData.open(options.storage), options);
  }

  /** Brings the cached copies up to date. A failure is kept in `status`, never thrown. */
  readonly refresh = inRounds(() => this.run());

  close(): void {
    this.sender.stop();
    this.data.close();
  }

  private async run(): Promise<void> {
    this.status.setState({ syncing: true });
    const failure = await this.refreshOnce().then(
      () => null,
      (error: Error) => error
    );
    this.status.setState({ syncing: false, failure });
  }

  private async refreshOnce(): Promise<void> {
    const { keepsOrders, refreshScreens } = this.options;
    const sent = [...this.data.now.steps.values()].filter((step) => step.state === 'sent');
    if (keepsOrders) {
      await this.cache.refreshOrders();
      await this.cache.refreshBelongings(new Set(sent.map((step) => step.workOrderId)));
    }
    if (sent.length > 0) {
      await refreshScreens?.();
      await this.data.write(sent.map(({ id }): TypedChange => ({ shelf: 'steps', key: id })));
    }
    if (keepsOrders) await this.cache.refreshLibrary();
  }
}
