import {
  buildOperatorSection,
  legalDocuments,
  operatorEndpoint,
  type LegalSlug,
} from '@cairnwell/core/legal';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { usePublicEndpointQuery } from '@/data';
import { createThemedStyles, radii, spaces, Typography } from '@/design';
import { legalText } from '@/i18n/legal';
import { BulletList } from './BulletList';

/** The text is bundled, so only the operator's details need a connection. */
export function LegalDocumentView({ slug }: { slug: LegalSlug }): ReactElement {
  const styles = useStyles();
  const { summary, updatedOn, sections } = legalDocuments[slug];
  const operator = usePublicEndpointQuery(operatorEndpoint, {}).data;
  return (
    <View style={styles.document}>
      {/* Focusable, so that a keyboard can scroll a document that has no controls. */}
      <View tabIndex={0} style={styles.summary}>
        <Typography variant="label">{summary}</Typography>
        <Typography variant="caption" color="text">
          {legalText.formatUpdatedOn(updatedOn)}
        </Typography>
      </View>
      {[...sections, buildOperatorSection(operator)].map(({ heading, blocks }) => (
        <View key={heading} style={styles.section}>
          <Typography variant="title" role="heading">
            {heading}
          </Typography>
          {blocks.map((block, index) =>
            typeof block === 'string' ? (
              <Typography key={index} selectable>
                {block}
              </Typography>
            ) : (
              <BulletList key={index} items={block} />
            ),
          )}
        </View>
      ))}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors, containerBorder }) => ({
  document: { gap: spaces.xl },
  summary: {
    gap: spaces.sm,
    padding: spaces.lg,
    borderRadius: radii.card,
    backgroundColor: colors.accentContainer,
    ...containerBorder,
  },
  section: { gap: spaces.md, paddingHorizontal: spaces.xs },
}));
