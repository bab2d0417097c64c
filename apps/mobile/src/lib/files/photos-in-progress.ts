let inProgress: Promise<unknown> = Promise.resolve();

export function trackPhotos(work: Promise<void>): Promise<void> {
  inProgress = Promise.allSettled([inProgress, work]).then(() => undefined);
  return work;
}

/** Resolves once every picked photo is in its form, so that saving early leaves none out. */
export function photosPrepared(): Promise<unknown> {
  return inProgress;
}
