import type { Role } from '@after-sales/contract';
import type { ComponentType, ReactElement } from 'react';
import { StorekeeperHome } from '@/components/parts/StorekeeperHome';
import { useAccount } from '@/hooks/useAccount';
import { CustomerHome } from './CustomerHome';
import { EngineerHome } from './EngineerHome';
import { ManagerHome } from './ManagerHome';

const homes: Record<Role, ComponentType> = {
  admin: ManagerHome,
  dispatcher: ManagerHome,
  engineer: EngineerHome,
  storekeeper: StorekeeperHome,
  customer: CustomerHome,
};

export function RoleHome(): ReactElement {
  const Home = homes[useAccount().user.role];
  return <Home />;
}
