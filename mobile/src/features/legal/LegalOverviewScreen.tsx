import { LEGAL_SLUGS, legalDocuments } from '@cairnwell/core/legal';
import { router } from 'expo-router';
import BookOpen from 'lucide-react-native/icons/book-open';
import Download from 'lucide-react-native/icons/download';
import FileText from 'lucide-react-native/icons/file-text';
import Hand from 'lucide-react-native/icons/hand';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import Stethoscope from 'lucide-react-native/icons/stethoscope';
import Trash from 'lucide-react-native/icons/trash';
import type { ReactElement } from 'react';
import { MenuRow, RowGroup, ScreenLayout } from '@/design';
import { accountText } from '@/i18n/account';
import { legalText } from '@/i18n/legal';

const DOCUMENT_ICONS = {
  privacy: ShieldCheck,
  terms: FileText,
  medical: Stethoscope,
  credits: BookOpen,
};

export function LegalOverviewScreen(): ReactElement {
  const { consents, dataExport, deletion } = accountText;
  return (
    <ScreenLayout title={legalText.title}>
      <RowGroup title={legalText.policies}>
        {LEGAL_SLUGS.map((slug) => (
          <MenuRow
            key={slug}
            icon={DOCUMENT_ICONS[slug]}
            title={legalDocuments[slug].title}
            onPress={() => router.navigate({ pathname: '/profile/legal/[slug]', params: { slug } })}
          />
        ))}
      </RowGroup>
      <RowGroup title={legalText.yourData}>
        <MenuRow
          icon={Hand}
          title={consents.title}
          subtitle={consents.subtitle}
          onPress={() => router.navigate('/profile/consents')}
        />
        <MenuRow
          icon={Download}
          title={dataExport.title}
          subtitle={dataExport.subtitle}
          onPress={() => router.navigate('/profile/export')}
        />
        <MenuRow
          icon={Trash}
          color="error"
          title={deletion.title}
          onPress={() => router.navigate('/profile/delete')}
        />
      </RowGroup>
    </ScreenLayout>
  );
}
