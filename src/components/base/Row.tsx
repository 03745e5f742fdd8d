import type { JSX, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Switch } from 'react-native-paper';
import { SPACE, TARGET } from '../../constants/theme';
import { Icon, type IconName } from './Icon';
import { Stack } from './Stack';
import { Tap } from './Tap';
import { Txt } from './Txt';

interface Content {
  readonly title: string;
  readonly detail?: string;
  /** An icon's name, or a picture. */
  readonly lead?: IconName | JSX.Element;
  readonly danger?: boolean;
}

function RowContent({ title, detail, lead, danger }: Content): JSX.Element {
  return (
    <>
      {typeof lead === 'string' ? <Icon name={lead} ink={danger ? 'danger' : 'accent'} /> : lead}
      <Stack fill>
        <Txt ink={danger ? 'danger' : 'text'}>{title}</Txt>
        {detail ? (
          <Txt kind="small" ink="muted">
            {detail}
          </Txt>
        ) : null}
      </Stack>
    </>
  );
}

/** A row that only tells. */
export function Row({
  children,
  ...content
}: Content & { readonly children?: ReactNode }): JSX.Element {
  return (
    <View style={styles.row}>
      <RowContent {...content} />
      {children}
    </View>
  );
}

/** A row that leads somewhere. */
export function LinkRow({
  onPress,
  locked,
  ...content
}: Content & { readonly onPress: () => void; readonly locked?: boolean }): JSX.Element {
  const spoken = [content.title, content.detail, locked && 'locked, part of Pro']
    .filter(Boolean)
    .join(', ');
  return (
    <Tap onPress={onPress} aria-label={spoken} style={styles.row}>
      <RowContent {...content} />
      <Icon name={locked ? 'lock' : 'chevron-right'} ink="muted" size={18} />
    </Tap>
  );
}

/** A row that is a switch as a whole, since the switch alone is too small a target. */
export function SwitchRow({
  on,
  onPress,
  ...content
}: Content & { readonly on: boolean; readonly onPress: () => void }): JSX.Element {
  return (
    <Tap
      role="switch"
      aria-checked={on}
      aria-label={content.title}
      accessibilityHint={content.detail}
      onPress={onPress}
      style={styles.row}
    >
      <RowContent {...content} />
      <View aria-hidden {...{ inert: true }} style={styles.picture}>
        <Switch value={on} />
      </View>
    </Tap>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.md,
    minHeight: TARGET + SPACE.sm,
    paddingVertical: SPACE.sm,
  },
  picture: { pointerEvents: 'none' },
});
