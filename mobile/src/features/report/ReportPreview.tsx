import type { ReportFact } from '@cairnwell/core/report';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Divider, spaces, SurfaceCard, Typography } from '@/design';
import { TimeSeriesChart } from '@/design/charts';
import { reportText } from '@/i18n/report';
import type { SummaryDocument, SummarySection } from './document/sources';
import { PreviewTable } from './PreviewTable';

function PreviewFact({ label, value, detail }: ReportFact): ReactElement {
  return (
    <View accessible style={styles.fact}>
      <Typography variant="caption">{label}</Typography>
      <Typography variant="label">{value}</Typography>
      {detail ? <Typography variant="caption">{detail}</Typography> : null}
    </View>
  );
}

function PreviewSection({ title, facts, message, chart, table }: SummarySection): ReactElement {
  return (
    <>
      <Divider />
      <Typography variant="label" color="accent" role="heading">
        {title}
      </Typography>
      {facts && (
        <View style={styles.facts}>
          {facts.map((fact) => (
            <PreviewFact key={fact.label} {...fact} />
          ))}
        </View>
      )}
      {message ? <Typography>{message}</Typography> : null}
      {chart && <TimeSeriesChart {...chart} />}
      {table && <PreviewTable {...table} />}
    </>
  );
}

/** Draws the PDF's content at the user's text size. */
export function ReportPreview({
  title,
  subtitle,
  notice,
  sections,
}: SummaryDocument): ReactElement {
  return (
    <SurfaceCard role="group" aria-label={reportText.preview}>
      <View style={styles.header}>
        <Typography variant="title">{title}</Typography>
        <Typography variant="captionStrong">{subtitle}</Typography>
        <Typography variant="caption">{notice}</Typography>
      </View>
      {sections.map((section) => (
        <PreviewSection key={section.title} {...section} />
      ))}
    </SurfaceCard>
  );
}

const styles = StyleSheet.create({
  header: { gap: spaces.xs },
  facts: { flexDirection: 'row', flexWrap: 'wrap', gap: spaces.md },
  fact: { flexGrow: 1, maxWidth: '100%' },
});
