import type { ComponentProps, ReactElement, ReactNode } from 'react';
import { type PressableProps, type StyleProp, type ViewStyle } from 'react-native';
import { TouchableRipple } from 'react-native-paper';
import { colors } from '../../lib/tokens';

interface Props extends Omit<PressableProps, 'style' | 'children'> {
  style?: StyleProp<ViewStyle>;
  children: ReactNode;
}

/** Anything that can be pressed. It is a button unless given another `role`. */
export function Touchable({ children, ...rest }: Props): ReactElement {
  return (
    <TouchableRipple
      borderless
      role="button"
      rippleColor={colors.pressed}
      underlayColor={colors.pressed}
      {...(rest as Partial<ComponentProps<typeof TouchableRipple>>)}
    >
      <>{children}</>
    </TouchableRipple>
  );
}
