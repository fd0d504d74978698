import { LEGAL_SLUGS, legalDocuments } from '@cairnwell/core/legal';
import { Redirect, useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { ScreenLayout } from '@/design';
import { LegalDocumentView } from './LegalDocumentView';

export function LegalDocumentScreen(): ReactElement {
  const params = useLocalSearchParams<{ slug: string }>();
  const slug = LEGAL_SLUGS.find((candidate) => candidate === params.slug);
  if (!slug) return <Redirect href="/profile/legal" />;
  return (
    <ScreenLayout title={legalDocuments[slug].title}>
      <LegalDocumentView slug={slug} />
    </ScreenLayout>
  );
}
