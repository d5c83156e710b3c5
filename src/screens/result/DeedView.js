import { useNavigation } from '@react-navigation/native';
import { useDeferredValue, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button.js';
import { ButtonRow } from '../../components/ButtonRow.js';
import { Footnote } from '../../components/Footnote.js';
import { IconButton } from '../../components/IconButton.js';
import { Notice } from '../../components/Notice.js';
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
  const { analysis, deed, title } = useDeed();
  const { openSheet } = useSheetStack();
  const { copyText, shareText } = useTextExport();
  const [isEditing, setIsEditing] = useState(false);
  const [isScrolled, setIsScrolled] = useState(false);
  const shouldShowEditControls = useDeferredValue(isEditing);

  const copySummary = () => copyText(formatSummaryText({ analysis, deed, title }));
  const shareSummary = () => shareText(formatSummaryText({ analysis, deed, title }));
  const openMenu = () => openSheet(MenuSheet, { onStartEditing: () => setIsEditing(true) });

  return (
    <Screen
      header={
        <ScreenHeader title={isScrolled ? title : t('result.title')}>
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
      <Notice tone="neutral" message={t('result.disclaimer')} />
      <Button variant="outlined" icon="share-variant-outline" label={t('result.shareSummary')} onPress={shareSummary} />
    </Screen>
  );
}
