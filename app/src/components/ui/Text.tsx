import type { ReactElement } from 'react';
import { Text as PlainText, type TextProps } from 'react-native';
import { type ColorName, colors, typography } from '../../lib/tokens';

interface Props extends TextProps {
  variant?: keyof typeof typography;
  color?: ColorName;
  center?: boolean;
  /** Marks the text as a heading of this level. A screen's title is level 1. */
  heading?: 1 | 2 | 3;
}

export function Text({
  variant = 'body',
  color = 'text',
  center,
  heading,
  style,
  ...rest
}: Props): ReactElement {
  return (
    <PlainText
      {...(heading && { role: 'heading', 'aria-level': heading })}
      {...rest}
      style={[typography[variant], { color: colors[color] }, center && { textAlign: 'center' }, style]}
    />
  );
}
