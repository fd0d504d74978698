import {
  findFileNameProblem,
  MAX_IMPORT_BYTE_COUNT,
  parseDocument,
  type FileProblem,
} from '@cairnwell/core/csvImport';
import FileSpreadsheet from 'lucide-react-native/icons/file-spreadsheet';
import FileUp from 'lucide-react-native/icons/file-up';
import FileX from 'lucide-react-native/icons/file-x';
import ListChecks from 'lucide-react-native/icons/list-checks';
import Undo2 from 'lucide-react-native/icons/undo-2';
import { useState, useTransition, type ReactElement } from 'react';
import {
  ActionButton,
  MenuRow,
  RowGroup,
  ScreenLayout,
  StatusMessage,
  SurfaceCard,
  useAnnouncement,
} from '@/design';
import { describeFileProblem, importText } from '@/i18n/import';
import { useServices } from '@/services';
import { BatchesLink } from './batches/BatchesLink';
import type { ImportDraft } from './importDraft';
import { StepCounter } from './StepCounter';
import { useScopeText } from './useScopeText';

export function PickFileStep({
  onPicked,
}: {
  onPicked: (draft: ImportDraft) => void;
}): ReactElement {
  const { filePicker, crashReporter } = useServices();
  const [problem, setProblem] = useState<FileProblem | null>(null);
  const [isPicking, startPicking] = useTransition();
  const text = importText.pick;
  const { pickMessage, undoSubtitle } = useScopeText();
  const problemText = problem && describeFileProblem(problem);
  useAnnouncement(problemText?.title);

  async function pickFile(): Promise<void> {
    const file = await filePicker.pickTextFile(MAX_IMPORT_BYTE_COUNT);
    if (!file) return;
    if (file.text === null)
      return setProblem(findFileNameProblem(file.name) ?? { code: 'too_large' });
    const document = parseDocument(file.name, file.text);
    if ('code' in document) return setProblem(document);
    onPicked({
      fileName: file.name,
      pickedAt: Date.now(),
      document,
      options: {},
      excludedDrugNames: [],
    });
  }

  function reportFailure(error: unknown): void {
    crashReporter.reportError(error);
    setProblem({ code: 'unreadable' });
  }

  return (
    <ScreenLayout
      title={importText.title}
      headerTrailing={<StepCounter stepNumber={1} />}
      footer={
        <ActionButton
          label={problem ? text.chooseAnother : text.choose}
          isBusy={isPicking}
          onPress={() => startPicking(() => pickFile().catch(reportFailure))}
        />
      }
    >
      {problemText ? (
        <SurfaceCard role="alert">
          <StatusMessage icon={FileX} color="error" {...problemText} />
        </SurfaceCard>
      ) : (
        <>
          <SurfaceCard>
            <StatusMessage icon={FileUp} title={text.title} message={pickMessage} />
          </SurfaceCard>
          <RowGroup>
            <MenuRow icon={FileSpreadsheet} {...text.exportStep} />
            <MenuRow icon={ListChecks} {...text.reviewStep} />
            <MenuRow icon={Undo2} title={text.undoTitle} subtitle={undoSubtitle} />
          </RowGroup>
        </>
      )}
      <BatchesLink />
    </ScreenLayout>
  );
}
