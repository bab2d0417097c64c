import {
  authRoutes,
  noticeTopics,
  userRoutes,
  type Action,
  type NoticeTopic,
  type User,
} from '@after-sales/contract';
import type { ReactElement } from 'react';
import { SwitchInput } from '@/components/forms';
import { Card, InlineError } from '@/components/ui';
import { useAccount } from '@/hooks/useAccount';
import { useApiMutation } from '@/hooks/useApiMutation';
import { useApiQuery } from '@/hooks/useApiQuery';
import { useCan } from '@/hooks/useCan';
import { useT } from '@/hooks/useT';
import { updateAccount } from '@/stores/session.store';

type Choices = Pick<User, 'mutedTopics' | 'emailNotices'>;

/** A switch shows only to those who are ever sent that topic. */
const receivedWith: Record<NoticeTopic, Action> = {
  orders: 'order.act',
  costs: 'order.work',
  parts: 'part.read',
  alerts: 'alert.manage',
};

export function NoticeChoices(): ReactElement {
  const t = useT();
  const can = useCan();
  const { user } = useAccount();
  const sendsMail = useApiQuery(authRoutes.status).data?.sendsMail;
  const saving = useApiMutation(userRoutes.updateProfile);
  const { mutedTopics = user.mutedTopics, emailNotices = user.emailNotices } = saving.isPending
    ? saving.variables.body
    : user;

  const save = (changes: Partial<Choices>): void =>
    saving.mutate(
      { body: { mutedTopics, emailNotices, ...changes } },
      { onSuccess: (saved) => void updateAccount({ user: saved }) }
    );
  const toggle = (topic: NoticeTopic) => (on: boolean) =>
    save({
      mutedTopics: on ? mutedTopics.filter((muted) => muted !== topic) : [...mutedTopics, topic],
    });

  return (
    <Card gap="xs">
      {noticeTopics
        .filter((topic) => can(receivedWith[topic]))
        .map((topic) => (
          <SwitchInput
            key={topic}
            label={t(`settings.topic.${topic}`)}
            value={!mutedTopics.includes(topic)}
            onChange={toggle(topic)}
          />
        ))}
      {sendsMail && (
        <SwitchInput
          label={t('settings.byMail')}
          value={emailNotices}
          onChange={(on) => save({ emailNotices: on })}
        />
      )}
      <InlineError error={saving.error} />
    </Card>
  );
}
