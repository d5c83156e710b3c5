import { useEffect, useRef } from 'react';
import { StyleSheet } from 'react-native';
import DraggableFlatList from 'react-native-draggable-flatlist';
import { MAX_PHOTO_COUNT } from '../../models/uploadLimits.js';
import { SPACING } from '../../theme/tokens.js';
import { PageThumbnail, THUMBNAIL_WIDTH } from './PageThumbnail.js';

// Without a distance, the list's pan gesture takes every touch and the screen cannot scroll over it.
const ACTIVATION_DISTANCE = 10;

export function PageStrip({ files, selectedIndex, isDraggable, onSelect, onMove }) {
  const listRef = useRef(null);

  // The selected page stays in view, after its previous page.
  useEffect(() => {
    listRef.current.scrollToOffset({ offset: Math.max(0, selectedIndex - 1) * THUMBNAIL_WIDTH });
  }, [selectedIndex]);

  function renderThumbnail({ item: file, drag: startDrag }) {
    const index = files.indexOf(file);
    return (
      <PageThumbnail
        file={file}
        pageNumber={index + 1}
        isSelected={index === selectedIndex}
        onPress={() => onSelect(index)}
        onLongPress={isDraggable ? startDrag : undefined}
      />
    );
  }

  return (
    <DraggableFlatList
      ref={listRef}
      horizontal
      data={files}
      keyExtractor={(file) => file.filePath}
      renderItem={renderThumbnail}
      initialNumToRender={MAX_PHOTO_COUNT}
      activationDistance={ACTIVATION_DISTANCE}
      showsHorizontalScrollIndicator={false}
      onDragEnd={({ from, to }) => onMove(from, to)}
      containerStyle={styles.strip}
      contentContainerStyle={styles.content}
    />
  );
}

const styles = StyleSheet.create({
  strip: { marginHorizontal: -SPACING.lg },
  content: { paddingHorizontal: SPACING.md },
});
