import {
  createNativeStackNavigator,
  type NativeStackNavigationOptions,
} from '@react-navigation/native-stack';
import { Platform } from 'react-native';
import type { StackParams } from './routes';

export const Stack = createNativeStackNavigator<StackParams>();

/**
 * On the web, only a transparent screen leaves those beneath it their size. A list of no size finds that all its rows
 * fit, so it would draw them all and fetch every page.
 */
export const presentedAs = (presentation: 'card' | 'fullScreenModal'): NativeStackNavigationOptions => ({
  presentation: Platform.OS === 'web' ? 'transparentModal' : presentation,
});
