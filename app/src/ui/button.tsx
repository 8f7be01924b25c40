import type { IconNode } from 'lucide';
import type { ReactElement } from 'react';
import { ActivityIndicator, Pressable, type StyleProp, type ViewStyle } from 'react-native';
import { Icon } from './icon';
import { type Ink, Text } from './text';
import { usePalette } from './theme';
import { minTarget, type Palette, pressedOpacity, radius, space } from './tokens';

type Kind = 'primary' | 'secondary' | 'plain' | 'quiet' | 'danger';

const looks: Record<Kind, { ink: Ink; ground?: Exclude<keyof Palette, 'isDark'> }> = {
  primary: { ink: 'onAccent', ground: 'accent' },
  secondary: { ink: 'accent', ground: 'accentSoft' },
  plain: { ink: 'ink', ground: 'sunken' },
  quiet: { ink: 'accent' },
  danger: { ink: 'danger', ground: 'dangerSoft' },
};

export interface ButtonProps {
  label: string;
  /** For screen readers, where the label alone leaves out what it acts on. */
  spokenLabel?: string;
  onPress: () => void;
  kind?: Kind;
  icon?: IconNode;
  iconOnly?: boolean;
  large?: boolean;
  disabled?: boolean;
  /** Ignores taps for a moment, without looking any different. */
  held?: boolean;
  busy?: boolean;
  style?: StyleProp<ViewStyle>;
}

export function Button(props: ButtonProps): ReactElement {
  const { label, spokenLabel, onPress, kind = 'primary', icon, iconOnly, large, disabled, held, busy, style } = props;
  const palette = usePalette();
  const look = looks[kind];
  const ink = disabled ? 'muted' : look.ink;

  return (
    <Pressable
      role="button"
      aria-label={spokenLabel ?? label}
      aria-busy={busy}
      disabled={disabled || held || busy}
      onPress={() => onPress()}
      style={({ pressed }) => [
        { flexDirection: 'row', alignItems: 'center', justifyContent: 'center', gap: space.sm },
        { minHeight: large ? 58 : minTarget, minWidth: minTarget, borderRadius: radius.control },
        !iconOnly && { paddingHorizontal: space.md, paddingVertical: space.xs },
        look.ground && { backgroundColor: palette[disabled ? 'sunken' : look.ground] },
        (pressed || disabled) && { opacity: pressedOpacity },
        style,
      ]}
    >
      {busy ? (
        <ActivityIndicator aria-hidden color={palette[ink]} />
      ) : (
        icon && <Icon icon={icon} ink={ink} size={large || iconOnly ? 22 : 18} />
      )}
      {!iconOnly && (
        <Text variant={large ? 'heading' : 'label'} ink={ink} centred>
          {label}
        </Text>
      )}
    </Pressable>
  );
}
