import { useState, type ReactNode } from 'react';
import { Image, StyleSheet } from 'react-native';
import { useTheme } from '../theme';
import { IconTile } from './IconTile';

const SIZE = 44;

export function Thumbnail({ url }: { url: string | null }): ReactNode {
  const { colors } = useTheme();
  const [failedUrl, setFailedUrl] = useState<string | null>(null);
  if (!url || url === failedUrl) {
    return <IconTile icon="product" status="neutral" size={SIZE} />;
  }
  return (
    <Image
      aria-hidden
      source={{ uri: url }}
      resizeMode="contain"
      onError={() => setFailedUrl(url)}
      style={[
        styles.image,
        { backgroundColor: colors.photo, borderColor: colors.border },
      ]}
    />
  );
}

const styles = StyleSheet.create({
  image: { width: SIZE, height: SIZE, borderRadius: SIZE / 3, borderWidth: 1 },
});
