import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { Button, MediaFrame, Row, Text } from '../../../components';
import { joinWithDots } from '../../../utils/format';
import { Pager } from '../components/Pager';
import { ThumbnailStrip } from '../components/ThumbnailStrip';
import { ViewerPage } from '../components/ViewerPage';
import { PDF_MIME } from '../utils/fileRules';
import { formatFileSize } from '../utils/formatFileSize';

/** `route.params` holds `files`, an array of AttachmentFile, and `initialIndex`. */
export function AttachmentViewerScreen({ route }) {
  const { files, initialIndex } = route.params;
  const { t } = useTranslation();
  const pagerRef = useRef(null);
  const [pageIndex, setPageIndex] = useState(initialIndex);
  const [isZoomed, setIsZoomed] = useState(false);
  const [isFileAvailable, setIsFileAvailable] = useState(true);
  const [quarterTurns, setQuarterTurns] = useState(() => files.map(() => 0));
  const { label, sizeBytes } = files[pageIndex];
  const hasSeveralFiles = files.length > 1;

  function handlePageChange(index) {
    setIsZoomed(false);
    setPageIndex(index);
  }

  function rotatePage() {
    setIsZoomed(false);
    setQuarterTurns(
      quarterTurns.map((turnCount, index) =>
        index === pageIndex ? turnCount + 1 : turnCount,
      ),
    );
  }

  function renderPage(index, size) {
    // A neighbouring PDF would be downloaded to disk without being seen.
    const preloadDistance = files[index].mime === PDF_MIME ? 0 : 1;
    if (Math.abs(index - pageIndex) > preloadDistance) return null;
    return (
      <ViewerPage
        file={files[index]}
        size={size}
        quarterTurns={quarterTurns[index]}
        isZoomed={isZoomed && index === pageIndex}
        onZoomChange={setIsZoomed}
        onAvailabilityChange={
          index === pageIndex ? setIsFileAvailable : undefined
        }
      />
    );
  }

  const position = t('attachments.viewer.position', {
    number: pageIndex + 1,
    total: files.length,
  });
  const footer = (
    <>
      {hasSeveralFiles && (
        <ThumbnailStrip
          files={files}
          selectedIndex={pageIndex}
          onSelect={index => pagerRef.current.showPage(index)}
        />
      )}
      {isFileAvailable && (
        <Row>
          <Text fill variant="bodySmall" color="textSecondary">
            {t('attachments.viewer.zoomHint')}
          </Text>
          <Button
            isCompact
            variant="secondary"
            icon="reload"
            label={t('attachments.viewer.rotate')}
            onPress={rotatePage}
          />
        </Row>
      )}
    </>
  );

  return (
    <MediaFrame
      title={label}
      subtitle={joinWithDots(
        hasSeveralFiles && position,
        formatFileSize(sizeBytes),
      )}
      footer={footer}
    >
      <GestureHandlerRootView>
        <Pager
          ref={pagerRef}
          pageCount={files.length}
          pageIndex={pageIndex}
          isSwipeEnabled={!isZoomed}
          onPageChange={handlePageChange}
          renderPage={renderPage}
        />
      </GestureHandlerRootView>
    </MediaFrame>
  );
}
