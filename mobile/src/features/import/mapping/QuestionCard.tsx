import type { ComponentProps, ReactElement, ReactNode } from 'react';
import { CardHeader, OptionGroup, SurfaceCard, Typography } from '@/design';
import { importText } from '@/i18n/import';

type QuestionCardProps<Value> = ComponentProps<typeof OptionGroup<Value>> & {
  isInvalid: boolean;
  children?: ReactNode;
};

export function QuestionCard<Value>({
  isInvalid,
  children,
  ...groupProps
}: QuestionCardProps<Value>): ReactElement {
  return (
    <SurfaceCard>
      <CardHeader title={groupProps.label} />
      <OptionGroup {...groupProps} />
      {children}
      {isInvalid && (
        <Typography variant="captionStrong" color="error">
          {importText.questions.needsAnswer}
        </Typography>
      )}
    </SurfaceCard>
  );
}
