import { useNavigation } from '@react-navigation/native';
import { useDeferredValue, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions } from 'react-native';
import { Button } from '../../components/Button.js';
import { ButtonRow } from '../../components/ButtonRow.js';
import { Footnote } from '../../components/Footnote.js';
import { IconButton } from '../../components/IconButton.js';
import { Screen } from '../../components/Screen.js';
import { ScreenHeader } from '../../components/ScreenHeader.js';
import { useSheetStack } from '../../components/SheetStackProvider.js';
import { useDeed } from '../../hooks/useDeed.js';
import { useTextExport } from '../../hooks/useTextExport.js';
import { formatSummaryText } from '../../i18n/formatSummaryText.js';
import { ROUTES } from '../../routes/routeNames.js';
import { DeedSections } from './DeedSections.js';
import { MenuSheet } from './sheets/MenuSheet.js';

// The scroll offset at which the title in the green card has left the screen.
const TITLE_SCROLL_OFFSET = 96;
const HEADER_BUTTONS_WIDTH = 160;
const TITLE_CHARACTER_WIDTH = 10;

/** A longer title would wrap and move the content, or be cut off before the mark of an uncertain value. */
function useMaxHeaderTitleLength() {
  const { width, fontScale } = useWindowDimensions();
  return (width - HEADER_BUTTONS_WIDTH) / (TITLE_CHARACTER_WIDTH * fontScale);
}

function ReadingFooter({ analysisId }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const openRoute = (routeName) => navigation.navigate(routeName, { analysisId });

  return (
    <ButtonRow>
      <Button variant="outlined" label={t('result.viewOriginal')} onPress={() => openRoute(ROUTES.viewer)} />
      <Button label={t('result.checkClaim')} onPress={() => openRoute(ROUTES.claimCheck)} />
    </ButtonRow>
  );
}

function EditingFooter({ onFinish }) {
  const { t } = useTranslation();
  return (
    <>
      <Footnote icon="pencil-outline" text={t('resultEditing.hint')} />
      <Button icon="check" label={t('resultEditing.finish')} onPress={onFinish} />
    </>
  );
}

/** Any value can be corrected while reading. The controls that add and remove entries appear only while editing. */
export function DeedView() {
  const { t } = useTranslation();
  const deedContext = useDeed();
  const { openSheet } = useSheetStack();
  const { copyText } = useTextExport();
  const maxHeaderTitleLength = useMaxHeaderTitleLength();
  const [isEditing, setIsEditing] = useState(false);
  const [isScrolled, setIsScrolled] = useState(false);
  // The footer answers the tap, and the long list of sections follows in an interruptible render.
  const shouldShowEditControls = useDeferredValue(isEditing);

  const { analysis, title } = deedContext;
  const isTitleInHeader = isScrolled && title.length <= maxHeaderTitleLength;

  const copySummary = () => copyText(formatSummaryText(deedContext));
  const openMenu = () => openSheet(MenuSheet, { onStartEditing: () => setIsEditing(true) });

  return (
    <Screen
      header={
        <ScreenHeader title={isTitleInHeader ? title : t('result.title')}>
          <IconButton icon="content-copy" label={t('result.copySummary')} onPress={copySummary} />
          <IconButton icon="dots-vertical" label={t('resultMenu.open')} onPress={openMenu} />
        </ScreenHeader>
      }
      footer={
        isEditing ? <EditingFooter onFinish={() => setIsEditing(false)} /> : <ReadingFooter analysisId={analysis.id} />
      }
      onScroll={(event) => setIsScrolled(event.nativeEvent.contentOffset.y > TITLE_SCROLL_OFFSET)}
    >
      <DeedSections isEditing={shouldShowEditControls} />
    </Screen>
  );
}
