import { router, type Href } from 'expo-router';
import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { CardHeader, SurfaceCard, type ColorName } from '@/design';

interface LinkCardProps {
  title: string;
  icon: LucideIcon;
  color?: ColorName;
  href: Href;
}

export function LinkCard({ href, ...headerProps }: LinkCardProps): ReactElement {
  return (
    <SurfaceCard>
      <CardHeader {...headerProps} onPress={() => router.navigate(href)} />
    </SurfaceCard>
  );
}
