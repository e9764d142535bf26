import {
  ActivityIndicator,
  StyleSheet,
  View,
  type StyleProp,
  type ViewProps,
  type ViewStyle,
} from 'react-native';

import { colour, corner, gap, tintedEdge, size, tintedFill } from '@/constants/tokens';

import { useAccent } from './accent';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { Touch } from './Touch';

type Look = 'filled' | 'tinted' | 'plain' | 'danger';

type Shared = {
  label: string;
  onPress: () => unknown;
  look?: Look;
  disabled?: boolean;
  testID?: string;
  style?: StyleProp<ViewStyle>;
};

function useLook(look: Look, disabled: boolean | undefined) {
  const accent = useAccent();
  const tint = look === 'danger' ? colour.error : accent;
  if (disabled)
    return { box: look === 'plain' ? styles.plain : styles.disabled, text: colour.muted, icon: colour.muted };
  if (look === 'filled')
    return { box: { backgroundColor: tint, borderColor: tint }, text: colour.ink, icon: colour.ink };
  if (look === 'plain') return { box: styles.plain, text: colour.text, icon: colour.second };
  return {
    box: { backgroundColor: tintedFill(tint), borderColor: tintedEdge(tint) },
    text: colour.text,
    icon: tint,
  };
}

type Props = Shared & {
  icon?: IconName;
  /** The screen's main action. */
  large?: boolean;
  /** Shares a ButtonRow evenly. */
  grow?: boolean;
  busy?: boolean;
  /** Smaller words after the label. */
  caption?: string;
};

export function Button({
  label,
  caption,
  icon,
  look = 'tinted',
  large,
  grow,
  busy,
  disabled,
  style,
  ...rest
}: Props) {
  const tones = useLook(look, disabled);
  const words = (
    <AppText variant={large ? 'title' : 'strong'} tint={tones.text} centred style={styles.shrink}>
      {label}
    </AppText>
  );
  return (
    <Touch
      {...rest}
      label={caption ? `${label}, ${caption}` : label}
      disabled={disabled || busy}
      aria-busy={busy}
      style={[styles.button, tones.box, large && styles.large, grow && styles.grow, style]}
    >
      {busy ? (
        <ActivityIndicator aria-label="Working" color={tones.icon} />
      ) : (
        icon && <Icon name={icon} size={20} tint={tones.icon} />
      )}
      {caption === undefined ? (
        words
      ) : (
        <View style={styles.words}>
          {words}
          <AppText variant="small" tint={tones.text} centred>
            {caption}
          </AppText>
        </View>
      )}
    </Touch>
  );
}

export function IconButton({
  icon,
  look = 'tinted',
  tint,
  style,
  ...rest
}: Shared & { icon: IconName; tint?: string }) {
  const tones = useLook(look, rest.disabled);
  return (
    <Touch {...rest} style={[styles.square, tones.box, style]}>
      <Icon name={icon} tint={tint ?? (look === 'tinted' ? tones.text : tones.icon)} />
    </Touch>
  );
}

/** Buttons or chips side by side, wrapping when they don't fit. */
export const ButtonRow = ({ style, ...rest }: ViewProps) => <View {...rest} style={[styles.row, style]} />;

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: gap.sm,
    maxWidth: '100%',
    paddingHorizontal: gap.lg,
    paddingVertical: gap.sm,
    borderRadius: corner.button,
    borderWidth: 1,
  },
  words: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    flexShrink: 1,
    alignItems: 'baseline',
    justifyContent: 'center',
    columnGap: gap.sm,
  },
  shrink: { flexShrink: 1 },
  large: { minHeight: size.key, borderRadius: corner.tile },
  grow: { flexGrow: 1 },
  square: {
    width: size.target,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: corner.button,
    borderWidth: 1,
  },
  plain: { borderColor: 'transparent' },
  disabled: { backgroundColor: colour.well, borderColor: colour.edge },
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: gap.sm },
});
