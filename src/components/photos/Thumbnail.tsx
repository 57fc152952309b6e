import { Image, type ImageSource } from 'expo-image';
import type { PropsWithChildren, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { radii, sizes } from '../../constants/theme';
import { createThemedStyles } from '../../hooks/useTheme';
import { Icon } from '../Icon';

/** A square picture. An icon shows until it loads, and `children` are drawn over it. */
export function Thumbnail({
  source,
  children,
}: PropsWithChildren<{ source: ImageSource }>): ReactNode {
  const styles = useStyles();
  return (
    <View style={styles.thumbnail}>
      <Icon name="image-outline" size={24} />
      <Image source={source} recyclingKey={source.uri} alt="" style={StyleSheet.absoluteFill} />
      {children}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors, tints }) => ({
  thumbnail: {
    width: sizes.thumbnail,
    height: sizes.thumbnail,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: radii.small,
    backgroundColor: tints.grey,
    overflow: 'hidden',
  },
}));
