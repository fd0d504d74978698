import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement, ReactNode } from 'react';
import { CardHeader, SurfaceCard, Typography } from '@/design';

interface TopicCardProps {
  icon: LucideIcon;
  title: string;
  description: string;
  children: ReactNode;
}

export function TopicCard({ icon, title, description, children }: TopicCardProps): ReactElement {
  return (
    <SurfaceCard>
      <CardHeader icon={icon} title={title} />
      <Typography color="textSecondary">{description}</Typography>
      {children}
    </SurfaceCard>
  );
}
