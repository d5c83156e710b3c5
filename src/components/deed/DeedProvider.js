import { useMemo } from 'react';
import { DeedContext } from '../../hooks/useDeed.js';
import { useHistoryEntries } from '../../hooks/useHistoryEntries.js';
import { useRecord } from '../../hooks/useRecord.js';
import { useServices } from '../../hooks/useServices.js';
import { formatAnalysisTitle } from '../../i18n/describeAnalysis.js';
import { buildDeedSummary } from '../../models/deed/buildDeedSummary.js';
import { describeDeed } from '../../models/deed/describeDeed.js';
import { Screen } from '../Screen.js';
import { SheetStackProvider } from '../SheetStackProvider.js';

function createContextValue(analysis, entry, historyRepository) {
  const { id, result, unitStandards } = analysis;

  function saveResult(transcript, standards) {
    historyRepository.updateAnalysis(id, { result: buildDeedSummary(transcript, standards), unitStandards: standards });
  }

  return {
    analysis,
    deed: describeDeed(result.transcript, unitStandards),
    title: formatAnalysisTitle(entry),
    saveTranscript: (transcript) => saveResult(transcript, unitStandards),
    saveUnitStandards: (changes) => saveResult(result.transcript, { ...unitStandards, ...changes }),
  };
}

/** Gives a screen a finished analysis through useDeed, and a stack of sheets. */
export function DeedProvider({ analysisId, children }) {
  const { historyRepository } = useServices();
  const analysis = useRecord(analysisId);
  const entry = useHistoryEntries().find(({ id }) => id === analysisId);
  const value = useMemo(
    () => analysis && createContextValue(analysis, entry, historyRepository),
    [analysis, entry, historyRepository],
  );

  // The screen of a deleted analysis stays mounted while it slides away.
  if (!value) return <Screen />;

  return (
    <DeedContext value={value}>
      <SheetStackProvider>{children}</SheetStackProvider>
    </DeedContext>
  );
}
