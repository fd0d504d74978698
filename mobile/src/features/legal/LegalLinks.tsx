import { legalDocuments, type LegalSlug } from '@cairnwell/core/legal';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { BottomSheet, MIN_TARGET_SIZE, PressTarget, spaces, Typography } from '@/design';
import { LegalDocumentView } from './LegalDocumentView';

const LINKED_SLUGS: readonly LegalSlug[] = ['privacy', 'terms', 'medical'];

/** Opens each document in a sheet, so that it needs no session and a form keeps its input. */
export function LegalLinks({ note }: { note?: string }): ReactElement {
  const [openSlug, setOpenSlug] = useState<LegalSlug>();
  return (
    <View>
      {note ? <Typography variant="caption">{note}</Typography> : null}
      <View style={styles.links}>
        {LINKED_SLUGS.map((slug) => (
          <PressTarget
            key={slug}
            label={legalDocuments[slug].title}
            onPress={() => setOpenSlug(slug)}
            style={styles.link}
          >
            <Typography variant="captionStrong" color="accent" style={styles.linkText}>
              {legalDocuments[slug].title}
            </Typography>
          </PressTarget>
        ))}
      </View>
      {openSlug && (
        <BottomSheet title={legalDocuments[openSlug].title} onClose={() => setOpenSlug(undefined)}>
          <LegalDocumentView slug={openSlug} />
        </BottomSheet>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  links: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spaces.lg },
  link: { minHeight: MIN_TARGET_SIZE, justifyContent: 'center' },
  linkText: { textDecorationLine: 'underline' },
});
