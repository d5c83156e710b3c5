import { useEffect, useEffectEvent, useState } from 'react';
import { useErrorBoundary } from 'react-error-boundary';
import { useServices } from '../../hooks/useServices.js';

/**
 * Runs the analysis while the caller is mounted, so that every way of going back acts as Cancel. progress is null
 * until the upload begins, and outcome is null until the run ends.
 */
export function useAnalysisRun(analysisId) {
  const { analysisRunner } = useServices();
  const { showBoundary } = useErrorBoundary();
  const [attemptNumber, setAttemptNumber] = useState(1);
  const [progress, setProgress] = useState(null);
  const [outcome, setOutcome] = useState(null);
  // showBoundary changes whenever the app renders, as on a change of theme, which must not restart the upload.
  const reportError = useEffectEvent((error) => showBoundary(error));

  useEffect(() => {
    analysisRunner
      .startAnalysis(analysisId, { onProgress: setProgress })
      .then(setOutcome, (error) => reportError(error));
    return () => analysisRunner.cancelAnalysis(analysisId);
  }, [analysisId, analysisRunner, attemptNumber]);

  function restartAnalysis() {
    setProgress(null);
    setOutcome(null);
    setAttemptNumber(attemptNumber + 1);
  }

  return { progress, outcome, restartAnalysis };
}
