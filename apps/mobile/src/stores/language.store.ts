import { userRoutes, type Language } from '@after-sales/contract';
import { pickLanguage } from '@after-sales/locales';
import { getLocales } from 'expo-localization';
import { create } from 'zustand';
import { readSetting, writeSetting } from '@/lib/device-settings';
import { exchange, readJson } from '@/lib/http';
import { updateAccount, useSessionStore } from './session.store';

export const useLanguageStore = create<{ language: Language }>(() => ({
  language: pickLanguage(readSetting('language') ?? getLocales()[0].languageTag),
}));

/** The server words notices and e-mails in the profile's language. */
async function saveToProfile(): Promise<void> {
  const { session, serverUrl } = useSessionStore.getState();
  const { language } = useLanguageStore.getState();
  if (!session || session.user.language === language) return;
  const route = userRoutes.updateProfile;
  try {
    const connection = { serverUrl, token: session.token };
    const reply = await exchange(connection, { ...route, body: { language } }, readJson);
    await updateAccount({ user: route.reply.parse(reply) });
  } catch {
    // The device keeps its language, and the next sign-in tells the server.
  }
}

export async function setLanguage(language: Language): Promise<void> {
  useLanguageStore.setState({ language });
  await writeSetting('language', language);
  await saveToProfile();
}

useSessionStore.subscribe(({ session }, before) => {
  if (before.restored && session?.token !== before.session?.token) void saveToProfile();
});
