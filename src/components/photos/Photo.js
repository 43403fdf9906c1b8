import { Image } from 'expo-image';
import { useMemo, useState } from 'react';
import { StyleSheet } from 'react-native';
import { useDispatch } from 'react-redux';
import { useIsOnline } from '../../hooks/useSync';
import { getPhotoSource } from '../../store/photoThunks';
import { Icon, Stack, Text } from '../common';

/** Fills its parent with a photo. `size` is `thumbnail` or `full`. */
export function Photo({ photoKey, size, contentFit, label }) {
  const dispatch = useDispatch();
  const isOnline = useIsOnline();
  const source = useMemo(
    () => dispatch(getPhotoSource(photoKey, size)),
    [dispatch, photoKey, size],
  );
  // A failure lasts until the connection changes, and then the photo is requested again.
  const [failure, setFailure] = useState(null);

  if (failure?.isOnline === isOnline) {
    return (
      <Stack align="center" justify="center" style={StyleSheet.absoluteFill}>
        <Icon name={isOnline ? 'image-outline' : 'cloud-offline-outline'} size={24} />
        {size === 'full' && (
          <Text color="textSecondary">
            {isOnline ? 'This photo couldn’t be loaded' : 'Needs connection'}
          </Text>
        )}
      </Stack>
    );
  }
  return (
    <Image
      source={source}
      accessibilityLabel={label}
      contentFit={contentFit}
      onError={() => setFailure({ isOnline })}
      style={StyleSheet.absoluteFill}
    />
  );
}
