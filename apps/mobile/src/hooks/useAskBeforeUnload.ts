/** Only a browser has a tab to reload or close. */
export const useAskBeforeUnload: (unsaved: boolean) => void = () => undefined;
