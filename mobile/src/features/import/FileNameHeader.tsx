import FileSpreadsheet from 'lucide-react-native/icons/file-spreadsheet';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { IconBadge, spacing, Typography } from '@/design';

/** Unlike `CardHeader`, it wraps a name that has no spaces. */
export function FileNameHeader({ fileName }: { fileName: string }): ReactElement {
  return (
    <View style={styles.row}>
      <IconBadge icon={FileSpreadsheet} />
      <View style={styles.name}>
        <Typography variant="captionStrong" numberOfLines={3}>
          {fileName}
        </Typography>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  name: { flex: 1 },
});
