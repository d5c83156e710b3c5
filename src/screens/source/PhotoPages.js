import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { BusyLabel } from '../../components/BusyLabel.js';
import { ConfirmDeleteSheet } from '../../components/ConfirmDeleteSheet.js';
import { Notice } from '../../components/Notice.js';
import { SectionHeader } from '../../components/SectionHeader.js';
import { useServices } from '../../hooks/useServices.js';
import { MAX_PHOTO_COUNT } from '../../models/uploadLimits.js';
import { PageStrip } from './PageStrip.js';
import { Toolbar, ToolbarButton } from './Toolbar.js';

const PHOTO_LIMIT = { maxPageCount: MAX_PHOTO_COUNT };

/** The strip of a draft's photos, and the tools that act on the selected one. draftEdit is the value of useDraftEdit. */
export function PhotoPages({ analysisId, files, draftEdit, onView }) {
  const { t } = useTranslation();
  const { draftEditor } = useServices();
  const [lastSelectedIndex, setLastSelectedIndex] = useState(0);
  const [isConfirmingRemoval, setIsConfirmingRemoval] = useState(false);

  const { runEdit, runSyncEdit, isBusy } = draftEdit;
  const lastIndex = files.length - 1;
  const selectedIndex = Math.min(lastSelectedIndex, lastIndex);
  const { filePath, isMissing } = files[selectedIndex];

  function movePage(fromIndex, toIndex) {
    runSyncEdit(() => {
      draftEditor.movePage(analysisId, fromIndex, toIndex);
      setLastSelectedIndex(toIndex);
    });
  }

  return (
    <>
      <SectionHeader
        title={t('source.photoCount', { pageCount: files.length, ...PHOTO_LIMIT })}
        hint={!isBusy && lastIndex > 0 && t('source.reorderHint')}
      >
        {isBusy && <BusyLabel text={t('source.importing')} />}
      </SectionHeader>
      <PageStrip
        files={files}
        selectedIndex={selectedIndex}
        isDraggable={!isBusy}
        onSelect={setLastSelectedIndex}
        onMove={movePage}
      />
      <Toolbar>
        <ToolbarButton
          icon="arrow-left"
          label={t('source.moveEarlier')}
          isDisabled={isBusy || selectedIndex === 0}
          onPress={() => movePage(selectedIndex, selectedIndex - 1)}
        />
        <ToolbarButton
          icon="arrow-right"
          label={t('source.moveLater')}
          isDisabled={isBusy || selectedIndex === lastIndex}
          onPress={() => movePage(selectedIndex, selectedIndex + 1)}
        />
        <ToolbarButton
          icon="rotate-right"
          label={t('source.rotate')}
          isDisabled={isBusy || isMissing}
          onPress={() => runEdit(() => draftEditor.rotatePage(analysisId, filePath))}
        />
        <ToolbarButton
          icon="magnify-plus-outline"
          label={t('source.view')}
          isDisabled={isBusy}
          onPress={() => onView(selectedIndex + 1)}
        />
        <ToolbarButton
          icon="trash-can-outline"
          label={t('source.remove')}
          isDisabled={isBusy}
          onPress={() => setIsConfirmingRemoval(true)}
        />
      </Toolbar>
      {files.length === MAX_PHOTO_COUNT && (
        <Notice
          tone="neutral"
          title={t('importErrors.too_many_photos.title', PHOTO_LIMIT)}
          message={t('importErrors.too_many_photos.message')}
        />
      )}
      {isConfirmingRemoval && (
        <ConfirmDeleteSheet
          title={t('source.removeTitle', { pageNumber: selectedIndex + 1 })}
          message={t('source.removeMessage')}
          onConfirm={() => draftEditor.removeFile(analysisId, filePath)}
          onClose={() => setIsConfirmingRemoval(false)}
        />
      )}
    </>
  );
}
