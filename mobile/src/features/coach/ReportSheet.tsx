import {
  listCoachMessagesEndpoint,
  REPORT_REASONS,
  reportCoachReplyEndpoint,
} from '@cairnwell/core/coach';
import type { ReactElement } from 'react';
import { useEndpointMutation } from '@/data';
import { ActionButton, BottomSheet, NoticeBanner, showToast, Typography } from '@/design';
import { describeError } from '@/features/common';
import { coachText, reportReasonNames } from '@/i18n/coach';

export function ReportSheet({
  replyId,
  onClose,
}: {
  replyId: string;
  onClose: () => void;
}): ReactElement {
  const { mutate, variables, isPending, error } = useEndpointMutation(reportCoachReplyEndpoint, {
    invalidatedEndpoints: [listCoachMessagesEndpoint],
    onSuccess() {
      onClose();
      showToast({ message: coachText.report.thanks });
    },
  });
  return (
    <BottomSheet
      title={coachText.report.title}
      onClose={onClose}
      footer={error && <NoticeBanner tone="error" message={describeError(error)} />}
    >
      <Typography color="textSecondary">{coachText.report.message}</Typography>
      {REPORT_REASONS.map((reason) => (
        <ActionButton
          key={reason}
          variant="tonal"
          label={reportReasonNames[reason]}
          isBusy={isPending && variables.body.reason === reason}
          isDisabled={isPending}
          onPress={() => mutate({ params: { id: replyId }, body: { reason } })}
        />
      ))}
    </BottomSheet>
  );
}
