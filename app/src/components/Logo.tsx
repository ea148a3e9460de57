import type { ReactElement } from 'react';
import { Image, StyleSheet } from 'react-native';
import { radius } from '../lib/tokens';

export function Logo({ size }: { size: number }): ReactElement {
  return (
    <Image
      aria-hidden
      source={require('../../assets/icon.png')}
      style={[styles.tile, { width: size, height: size }]}
    />
  );
}

const styles = StyleSheet.create({ tile: { borderRadius: radius.sm } });
