import type { Href } from 'expo-router';
import type { ReactElement } from 'react';
import { useWindowDimensions } from 'react-native';
import { Button, IconButton, type IconName } from '@/components/ui';

/** From this window width, several labelled buttons fit beside the sidebar and a title. */
const ROOMY_WIDTH = 1080;

interface HeaderActionProps {
  icon: IconName;
  label: string;
  primary?: boolean;
  href?: Href;
  onPress?: () => void;
  disabled?: boolean;
}

/** A labelled button where there is room, and otherwise its icon alone. */
export function HeaderAction({ primary, ...action }: HeaderActionProps): ReactElement {
  if (useWindowDimensions().width >= ROOMY_WIDTH)
    return <Button compact variant={primary ? 'primary' : 'outline'} {...action} />;
  return <IconButton filled={primary} color={primary ? 'accent' : 'text'} {...action} />;
}
