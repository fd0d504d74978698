import type { ImportBatch } from '@cairnwell/core/entities';
import { formatRelativeDateTime } from '@cairnwell/core/time';
import FileSpreadsheet from 'lucide-react-native/icons/file-spreadsheet';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useToday } from '@/data';
import { ActionButton, AdaptiveRow, CardHeader, SurfaceCard, Tag, Typography } from '@/design';
import { commonText } from '@/i18n/common';
import { importText } from '@/i18n/import';

export function BatchCard({
  batch,
  onUndo,
}: {
  batch: ImportBatch;
  onUndo: () => unknown;
}): ReactElement {
  const text = importText.batches;
  const today = useToday();
  const isUndone = batch.status === 'undone';
  return (
    <SurfaceCard role="group" aria-label={batch.fileName}>
      <CardHeader icon={FileSpreadsheet} title={batch.fileName} />
      <AdaptiveRow distribution="spread">
        <View style={styles.details}>
          <Typography>{formatRelativeDateTime(batch.createdAt, today)}</Typography>
          <Typography variant="caption">
            {text.formatCounts(batch.rowsImported, batch.rowsSkipped)}
          </Typography>
        </View>
        <View>
          {isUndone ? (
            <Tag label={commonText.undone} />
          ) : (
            <ActionButton
              label={text.undo}
              accessibilityLabel={text.formatUndo(batch.fileName)}
              variant="tonal"
              size="compact"
              onPress={onUndo}
            />
          )}
        </View>
      </AdaptiveRow>
    </SurfaceCard>
  );
}

const styles = StyleSheet.create({ details: { flexShrink: 1 } });
