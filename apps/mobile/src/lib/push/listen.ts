import { onReconnect } from '@/stores/connection.store';
import { toast } from '@/stores/feedback.store';
import { useSessionStore } from '@/stores/session.store';
import { inRounds } from '../rounds';
import { liveChannel, type PushChannel } from './push-channel';
import { showSystemNotification } from './system-notifications';

const PAUSE_BETWEEN_REFRESHES_MS = 1000;

interface Reactions {
  onChanged: () => Promise<void>;
  onDropped: () => void;
}

/** Keeps a channel open for whoever is signed in, and returns what stops it. */
export function listenToServer({ onChanged, onDropped }: Reactions): () => void {
  // The first change is read at once; a burst of them costs one further read.
  const refresh = inRounds(async () => {
    await onChanged();
    await new Promise((resume) => setTimeout(resume, PAUSE_BETWEEN_REFRESHES_MS));
  });
  let channel: PushChannel | undefined;

  function open(): void {
    channel?.close();
    const { session, expired, serverUrl } = useSessionStore.getState();
    if (!session || expired) return;
    channel = liveChannel({ serverUrl, token: session.token, onDropped });
    channel.onMessage((message) => {
      if (message.type !== 'alive') void refresh();
      if (message.type !== 'notice') return;
      toast(`${message.notice.title} · ${message.notice.body}`, 'info');
      // The toast and the inbox still have it if the system will not show it.
      showSystemNotification(message.notice).catch(() => undefined);
    });
    void channel.register();
  }

  const stops = [
    () => channel?.close(),
    onReconnect(open),
    useSessionStore.subscribe((now, before) => {
      if (now.session?.token !== before.session?.token || now.expired !== before.expired) open();
    }),
  ];
  open();
  return () => stops.forEach((stop) => stop());
}
