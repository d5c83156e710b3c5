import { useState } from 'react';
import { DeedProvider } from '../../components/deed/DeedProvider.js';
import { useRecord } from '../../hooks/useRecord.js';
import { EMPTY_CLAIM } from '../../models/claim/claimSchema.js';
import { isClaimCheckable } from '../../models/claim/parseClaim.js';
import { ClaimForm } from './ClaimForm.js';
import { ClaimOutcome } from './ClaimOutcome.js';

function ClaimCheck({ analysisId }) {
  const { claim } = useRecord(analysisId);
  const [isEditing, setIsEditing] = useState(claim === null || !isClaimCheckable(claim));

  if (isEditing) return <ClaimForm savedClaim={claim ?? EMPTY_CLAIM} onSubmit={() => setIsEditing(false)} />;
  return <ClaimOutcome claim={claim} onEdit={() => setIsEditing(true)} />;
}

export function ClaimCheckScreen({ route }) {
  const { analysisId } = route.params;
  return (
    <DeedProvider analysisId={analysisId}>
      <ClaimCheck analysisId={analysisId} />
    </DeedProvider>
  );
}
