import type { Range } from '@vlm/contract/fold';
import { describeLanguage } from '@vlm/contract/languages';
import type { ComponentProps, ReactElement, ReactNode } from 'react';
import { Platform, Text as Span, StyleSheet } from 'react-native';
import { colors } from '../../lib/tokens';
import { Text } from '../ui';

interface Props extends Omit<ComponentProps<typeof Text>, 'children'> {
  text: string;
  lang: string;
  /** The parts of `text` to highlight. */
  matches?: readonly Range[];
  /** These are the matches that the user has stepped to. */
  stressed?: boolean;
  /** Keeps the cue's line breaks, which otherwise become spaces. */
  broken?: boolean;
}

/** Android takes a paragraph's direction from its first letter, whatever the style says, so a mark goes first. */
const marks = Platform.OS === 'android' ? { ltr: '\u200e', rtl: '\u200f' } : { ltr: '', rtl: '' };

/** Subtitle text, running in the direction of its language, whichever letter it starts with. */
export function CueText(props: Props): ReactElement {
  const { text, lang, matches = [], stressed, broken, style, ...rest } = props;
  const { direction } = describeLanguage(lang);
  const part = (start: number, end?: number): string =>
    text.slice(start, end).replace(/\n/g, broken ? `\n${marks[direction]}` : ' ');

  const parts: ReactNode[] = [];
  let done = 0;
  for (const [start, end] of matches) {
    if (end <= done) continue;
    parts.push(
      part(done, start),
      <Span key={end} testID="match" style={[styles.match, stressed && styles.stressed]}>
        {part(Math.max(done, start), end)}
      </Span>,
    );
    done = end;
  }
  return (
    <Text
      {...(Platform.OS === 'web' ? { lang, dir: direction } : { accessibilityLanguage: lang })}
      {...rest}
      style={[!rest.center && styles[direction], { writingDirection: direction }, style]}
    >
      {marks[direction]}
      {parts}
      {part(done)}
    </Text>
  );
}

const styles = StyleSheet.create({
  ltr: { textAlign: 'left' },
  rtl: { textAlign: 'right' },
  match: { color: colors.text, backgroundColor: colors.highlight, textDecorationLine: 'underline' },
  stressed: { backgroundColor: colors.amber },
});
