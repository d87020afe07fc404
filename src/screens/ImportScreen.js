import { useState } from 'react';
import { PageFrame } from '../components/base/index.js';
import { ImportPreview } from '../components/importing/ImportPreview.js';
import { ImportResult } from '../components/importing/ImportResult.js';
import { PastImports } from '../components/importing/PastImports.js';
import { SourcePicker } from '../components/importing/SourcePicker.js';
import { widths } from '../theme.js';

export default function ImportScreen() {
  const [{ source, report }, setStep] = useState({});
  const startAgain = () => setStep({});

  if (source)
    return <ImportPreview source={source} onSaved={(saved) => setStep({ report: saved })} onCancel={startAgain} />;
  return (
    <PageFrame title="Import" badge={report ? 'Done' : 'Questions'} maxWidth={widths.reading}>
      {report ? (
        <ImportResult report={report} onStartAgain={startAgain} />
      ) : (
        <>
          <SourcePicker onPick={(picked) => setStep({ source: picked })} />
          <PastImports />
        </>
      )}
    </PageFrame>
  );
}
