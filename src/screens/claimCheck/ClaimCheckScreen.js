import { useState } from 'react';
import { DeedProvider } from '../../components/deed/DeedProvider.js';
import { useDeed } from '../../hooks/useDeed.js';
import { isClaimCheckable } from '../../models/claim/parseClaim.js';
import { ClaimForm } from './ClaimForm.js';
import { ClaimOutcome } from './ClaimOutcome.js';

function ClaimCheck() {
  const { claim } = useDeed().analysis;
  const [isEditing, setIsEditing] = useState(claim === null || !isClaimCheckable(claim));

  if (isEditing) return <ClaimForm onSubmit={() => setIsEditing(false)} />;
  return <ClaimOutcome onEdit={() => setIsEditing(true)} />;
}

export function ClaimCheckScreen({ route }) {
  return (
    <DeedProvider analysisId={route.params.analysisId}>
      <ClaimCheck />
    </DeedProvider>
  );
}
