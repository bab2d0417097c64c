import { useEffect, useEffectEvent } from 'react';

/** The last one belongs to the topmost layer. */
const answers: (() => void)[] = [];

// A browser without the Navigation API just goes back.
globalThis.navigation?.addEventListener('navigate', (event) => {
  const answer = answers.at(-1);
  const isBack =
    event.navigationType === 'traverse' &&
    event.destination.index < (navigation.currentEntry?.index ?? 0);
  if (!answer || !isBack || !event.userInitiated || !event.cancelable) return;
  event.preventDefault();
  answer();
});

export function useSystemBack(onBack: () => void, active = true): void {
  const onLatestBack = useEffectEvent(onBack);
  useEffect(() => {
    if (!active) return undefined;
    const answer = (): void => onLatestBack();
    answers.push(answer);
    return () => void answers.splice(answers.indexOf(answer), 1);
  }, [active]);
}
