import {useState} from 'react';
import type {LoadedDocument} from '../../../component/DocumentLoader';
import {Screen} from '../../../component/Screen';
import {Spinner} from '../../../component/Spinner';
import {TopBar} from '../../../component/TopBar';
import type {ExportOption} from '../domain/planExport';
import {useExportPlan} from '../hooks/useExportPlan';
import {ExportTask} from './ExportTask';
import {LongDocumentView} from './LongDocumentView';

export function ExportFlow(loadedDocument: LoadedDocument) {
  const plan = useExportPlan(loadedDocument);
  const [chosenOption, setChosenOption] = useState<ExportOption | null>(null);

  function renderStep() {
    if (plan === null) {
      return <Spinner />;
    }
    if (plan.needsConfirmation && chosenOption === null) {
      return <LongDocumentView plan={plan} onChoose={setChosenOption} />;
    }
    return <ExportTask request={chosenOption ?? plan.wholeDocument} />;
  }

  return (
    <Screen>
      <TopBar leadingAction="close" title={loadedDocument.document.title} />
      {renderStep()}
    </Screen>
  );
}
