import { useEffect } from 'react';
import { useRecord } from '../../hooks/useRecord.js';
import { leaveCaptureFlow } from '../../routes/leaveCaptureFlow.js';
import { ROUTES } from '../../routes/routeNames.js';
import { ConsentView } from './ConsentView.js';
import { FailureView } from './FailureView.js';
import { ProgressView } from './ProgressView.js';
import { useAnalysisRun } from './useAnalysisRun.js';

export function ProcessingScreen({ navigation, route }) {
  const { analysisId } = route.params;
  const pageCount = useRecord(analysisId)?.pageCount ?? 0;
  const { progress, outcome, restartAnalysis } = useAnalysisRun(analysisId);

  useEffect(() => {
    if (outcome?.type === 'done') leaveCaptureFlow(navigation, ROUTES.result, { analysisId });
    // While this screen is open, only the deletion of the analysis cancels it.
    if (outcome?.type === 'cancelled') navigation.goBack();
  }, [analysisId, navigation, outcome]);

  const goBack = () => navigation.goBack();

  if (outcome?.type === 'consent_required') {
    return <ConsentView provider={outcome.provider} onAgree={restartAnalysis} onDecline={goBack} />;
  }
  if (outcome?.type === 'failed') {
    return (
      <FailureView
        failure={outcome}
        pageCount={pageCount}
        onRetry={restartAnalysis}
        onChangePages={() => navigation.popTo(ROUTES.source, { analysisId })}
        onOpenHistory={() => leaveCaptureFlow(navigation, ROUTES.history)}
      />
    );
  }
  return <ProgressView pageCount={pageCount} progress={progress} onCancel={goBack} />;
}
