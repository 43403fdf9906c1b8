import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { radii, useTheme } from '../../theme';
import { Row, Touchable } from '../common';
import { Photo } from './Photo';
import { PhotoViewer } from './PhotoViewer';

/** Thumbnails that open the viewer. With `onRemove(key)`, the viewer can remove a photo. */
export function PhotoThumbnails({ photoKeys, onRemove }) {
  const { colors } = useTheme();
  const [openIndex, setOpenIndex] = useState(null);
  const isWide = photoKeys.length === 1 && !onRemove;

  function removePhoto(key) {
    setOpenIndex(null);
    onRemove(key);
  }

  return (
    <Row wrap>
      {photoKeys.map((key, index) => (
        <Touchable
          key={key}
          label={`View photo ${index + 1}`}
          onPress={() => setOpenIndex(index)}
          style={[
            styles.thumbnail,
            isWide && styles.wide,
            { backgroundColor: colors.inputBackground, borderColor: colors.border },
          ]}
        >
          <Photo
            photoKey={key}
            size={isWide ? 'full' : 'thumbnail'}
            contentFit="cover"
            label={`Photo ${index + 1}`}
          />
        </Touchable>
      ))}
      {openIndex !== null && openIndex < photoKeys.length && (
        <PhotoViewer
          photoKeys={photoKeys}
          initialIndex={openIndex}
          onClose={() => setOpenIndex(null)}
          onRemove={onRemove && removePhoto}
        />
      )}
    </Row>
  );
}

const styles = StyleSheet.create({
  thumbnail: {
    width: '31%',
    aspectRatio: 1,
    borderRadius: radii.row,
    borderWidth: 1,
    overflow: 'hidden',
  },
  wide: { width: '100%', aspectRatio: 1.6 },
});
