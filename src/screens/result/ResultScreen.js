import { DeedProvider } from '../../components/deed/DeedProvider.js';
import { useDeed } from '../../hooks/useDeed.js';
import { DeedView } from './DeedView.js';
import { NotADeedView } from './NotADeedView.js';

function ResultView() {
  const { deed } = useDeed();
  return deed.documentKind === 'deed' ? <DeedView /> : <NotADeedView />;
}

export function ResultScreen({ route }) {
  return (
    <DeedProvider analysisId={route.params.analysisId}>
      <ResultView />
    </DeedProvider>
  );
}
