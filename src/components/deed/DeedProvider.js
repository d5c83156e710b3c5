import { useDeferredValue, useMemo } from 'react';
import { DeedContext } from '../../hooks/useDeed.js';
import { useHistoryEntries } from '../../hooks/useHistoryEntries.js';
import { useRecord } from '../../hooks/useRecord.js';
import { useServices } from '../../hooks/useServices.js';
import { formatAnalysisTitle } from '../../i18n/describeAnalysis.js';
import { buildDeedSummary } from '../../models/deed/buildDeedSummary.js';
import { describeDeed } from '../../models/deed/describeDeed.js';
import { Screen } from '../Screen.js';
import { SheetStackProvider } from '../SheetStackProvider.js';
import { TouchBlocker } from '../TouchBlocker.js';

/** Returns an analysis without its claim, so that saving a claim does not render the whole of Result again. */
function useFinishedAnalysis(id) {
  const { title, sourceType, filePaths, result, originalTranscript, unitStandards } = useRecord(id) ?? {};
  return useMemo(
    () => result && { id, title, sourceType, filePaths, result, originalTranscript, unitStandards },
    [id, title, sourceType, filePaths, result, originalTranscript, unitStandards],
  );
}

function createContextValue(analysis, title, historyRepository) {
  const { id, result, unitStandards } = analysis;

  function saveResult(transcript, standards) {
    historyRepository.updateAnalysis(id, { result: buildDeedSummary(transcript, standards), unitStandards: standards });
  }

  return {
    analysis,
    deed: describeDeed(result.transcript, unitStandards),
    title,
    saveTranscript: (transcript) => saveResult(transcript, unitStandards),
    saveUnitStandards: (changes) => saveResult(result.transcript, { ...unitStandards, ...changes }),
  };
}

/** Gives a screen a finished analysis through useDeed, and a stack of sheets. */
export function DeedProvider({ analysisId, children }) {
  const { historyRepository } = useServices();
  const analysis = useFinishedAnalysis(analysisId);
  const entry = useHistoryEntries().find(({ id }) => id === analysisId);
  const title = analysis && formatAnalysisTitle(entry);
  const value = useMemo(
    () => analysis && createContextValue(analysis, title, historyRepository),
    [analysis, title, historyRepository],
  );
  // A sheet sees a correction at once. The long screen behind it follows in an interruptible render.
  const deferredValue = useDeferredValue(value);
  // Until then, its buttons would share or save the earlier transcript.
  const isScreenStale = deferredValue !== value;

  // The screen of a deleted analysis stays mounted while it slides away.
  if (!value) return <Screen />;

  return (
    <DeedContext value={deferredValue}>
      <SheetStackProvider wrapSheet={(sheet) => <DeedContext value={value}>{sheet}</DeedContext>}>
        {children}
        {isScreenStale && <TouchBlocker />}
      </SheetStackProvider>
    </DeedContext>
  );
}
