import { languages } from '@after-sales/contract';
import { useState, type ReactElement } from 'react';
import { Screen } from '@/components/common/Screen';
import { ChoiceInput } from '@/components/forms';
import { menuOf } from '@/components/navigation/destinations';
import { MenuCard } from '@/components/navigation/MenuCard';
import {
  Avatar,
  Button,
  Card,
  IconButton,
  MenuRow,
  Row,
  SectionHeading,
  Stack,
  Text,
} from '@/components/ui';
import { useAccount } from '@/hooks/useAccount';
import { useCan } from '@/hooks/useCan';
import { useSignOut } from '@/hooks/useSignOut';
import { useT } from '@/hooks/useT';
import { setLanguage, useLanguageStore } from '@/stores/language.store';
import { CompanySheet, ProfileSheet } from './AccountSheets';
import { NoticeChoices } from './NoticeChoices';
import { Passkeys } from './Passkeys';

export function SettingsScreen(): ReactElement {
  const t = useT();
  const { user, organisation } = useAccount();
  const administers = useCan()('organisation.edit');
  const language = useLanguageStore((state) => state.language);
  const signOut = useSignOut();
  const [editing, setEditing] = useState<'profile' | 'company'>();
  const close = (): void => setEditing(undefined);

  return (
    <Screen width="narrow" title={t('nav.settings')}>
      <Card>
        <Row gap="md">
          <Avatar name={user.name} size={44} />
          <Stack grow gap="none">
            <Text variant="strong">{user.name}</Text>
            <Text variant="small" color="secondary">
              {[t(`role.${user.role}`), user.email, user.phone].filter(Boolean).join(' · ')}
            </Text>
          </Stack>
          <IconButton
            icon="create-outline"
            label={t('settings.editProfile')}
            onPress={() => setEditing('profile')}
          />
        </Row>
        <ChoiceInput
          label={t('settings.language')}
          options={languages.map((value) => ({ value, label: t(`settings.language.${value}`) }))}
          value={language}
          onChange={(chosen) => void setLanguage(chosen)}
        />
      </Card>
      {administers && (
        <>
          <SectionHeading title={t('settings.company')} />
          <MenuCard items={menuOf(user.role, 'settings')}>
            <MenuRow
              icon="business-outline"
              title={t('settings.companyDetails')}
              hint={organisation.name}
              onPress={() => setEditing('company')}
            />
          </MenuCard>
        </>
      )}
      <SectionHeading title={t('nav.notifications')} />
      <NoticeChoices />
      <SectionHeading title={t('passkey.heading')} />
      <Passkeys />
      <Button
        variant="outline"
        icon="log-out-outline"
        label={t('settings.signOut')}
        onPress={() => void signOut()}
      />
      {editing === 'profile' && <ProfileSheet onClose={close} />}
      {editing === 'company' && <CompanySheet onClose={close} />}
    </Screen>
  );
}
