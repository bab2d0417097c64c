import { Fragment, type ReactElement } from 'react';
import { Screen } from '@/components/common/Screen';
import { SectionHeading } from '@/components/ui';
import { useAccount } from '@/hooks/useAccount';
import { useT } from '@/hooks/useT';
import { Bell } from './Bell';
import { menuGroups, menuOf, tabsOf } from './destinations';
import { MenuCard } from './MenuCard';

export function MoreMenu(): ReactElement {
  const t = useT();
  const { name, role } = useAccount().user;
  const tabs = tabsOf(role);
  return (
    <Screen
      width="narrow"
      title={t('nav.more')}
      subtitle={`${name} · ${t(`role.${role}`)}`}
      actions={<Bell />}
    >
      {menuGroups.map((group) => {
        const items = menuOf(role, group).filter((item) => !tabs.includes(item));
        return (
          items.length > 0 && (
            <Fragment key={group}>
              <SectionHeading title={t(`nav.group.${group}`)} />
              <MenuCard items={items} />
            </Fragment>
          )
        );
      })}
    </Screen>
  );
}
