import { MAX_IMPORT_ROW_COUNT } from '@cairnwell/core/csvImport';
import type { ReactElement } from 'react';
import { NoticeBanner } from '@/design';
import { SubmitButton, useOnlineSubmit } from '@/features/common';
import { accountText } from '@/i18n/account';
import { useShareExport } from './useShareExport';

const text = accountText.dataExport;

function CsvPartButton({ csv, partNumber }: { csv: string; partNumber: number }): ReactElement {
  const shareExport = useShareExport();
  const submission = useOnlineSubmit(() => shareExport('csv', csv, `-part-${partNumber}`));
  return (
    <SubmitButton
      label={text.formatPartAction(partNumber)}
      variant="outlined"
      submission={submission}
      onPress={submission.submitRequest}
    />
  );
}

export function CsvPartButtons({ parts }: { parts: readonly string[] }): ReactElement {
  return (
    <>
      <NoticeBanner message={text.formatPartsNotice(MAX_IMPORT_ROW_COUNT, parts.length)} />
      {parts.map((csv, index) => (
        <CsvPartButton key={index} csv={csv} partNumber={index + 1} />
      ))}
    </>
  );
}
