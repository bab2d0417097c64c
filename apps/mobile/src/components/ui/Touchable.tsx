import { Link, type Href } from 'expo-router';
import type { ReactElement, ReactNode, Ref } from 'react';
import {
  Pressable,
  StyleSheet,
  type PressableProps,
  type StyleProp,
  type View,
  type ViewStyle,
} from 'react-native';
import { onKeys } from '@/lib/keys';

export interface TouchableProps extends Omit<PressableProps, 'style' | 'children' | 'onPress'> {
  onPress?: () => void;
  /** Makes it a link, which a browser can also open in a new tab. */
  href?: Href;
  style?: StyleProp<ViewStyle>;
  /** Replaces the default, which brightens whatever is there. */
  hoverStyle?: StyleProp<ViewStyle>;
  children?: ReactNode;
  ref?: Ref<View>;
}

const TOGGLE_ROLES = new Set(['checkbox', 'radio', 'switch', 'tab', 'option']);

/** The base of everything that can be pressed. The focus ring comes from `public/index.html`. */
export function Touchable({ href, style, ...rest }: TouchableProps): ReactElement {
  if (!href || rest.disabled) return <Surface look={style} {...rest} />;
  return (
    <Link href={href} asChild>
      <Surface role="link" look={style} {...rest} />
    </Link>
  );
}

// Link merges its child's `style` as a plain object, so the style travels under another name.
type SurfaceProps = Omit<TouchableProps, 'href' | 'style'> & { look: StyleProp<ViewStyle> };

function Surface({ look, hoverStyle, role = 'button', ...rest }: SurfaceProps): ReactElement {
  const { disabled, onPress } = rest;
  return (
    <Pressable
      role={role}
      {...(TOGGLE_ROLES.has(role) && !disabled && onKeys({ ' ': onPress }))}
      {...rest}
      style={({ pressed, hovered }) => [
        look,
        hovered && !disabled && (hoverStyle ?? styles.hovered),
        pressed && styles.pressed,
        disabled && styles.disabled,
      ]}
    />
  );
}

const styles = StyleSheet.create({
  hovered: { filter: 'brightness(1.15)' },
  pressed: { opacity: 0.7 },
  disabled: { opacity: 0.5 },
});
