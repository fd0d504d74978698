import { router } from 'expo-router';
import type { LucideIcon } from 'lucide-react-native';
import Flag from 'lucide-react-native/icons/flag';
import Pause from 'lucide-react-native/icons/pause';
import type { ReactElement } from 'react';
import { useRecords, useToday } from '@/data';
import { MenuRow, ScreenLayout, Typography, useIsStackedLayout, VirtualList } from '@/design';
import { treatmentText } from '@/i18n/treatment';
import { describePlanHistory, type PlanHistoryItem } from '../describeTreatment';
import { medicineFormIcons } from '../medicineFormIcons';
import { NoPlanMessage } from '../NoPlanMessage';

const text = treatmentText.history;

function getIcon({ form, isFinish }: Pick<PlanHistoryItem, 'form' | 'isFinish'>): LucideIcon {
  if (form) return medicineFormIcons[form];
  return isFinish ? Flag : Pause;
}

export function PlanHistoryScreen(): ReactElement {
  const isStacked = useIsStackedLayout();
  const plans = useRecords('medicationPlan').records;
  const doses = useRecords('doseEntry').records;
  const items = describePlanHistory(plans, useToday(), { doses }).reverse();
  return (
    <ScreenLayout title={text.title} isScrollable={false}>
      <VirtualList
        items={items}
        getKey={({ startDate, title }) => `${startDate} ${title}`}
        header={plans.length > 0 && <Typography variant="caption">{text.hint}</Typography>}
        emptyContent={<NoPlanMessage />}
        renderItem={({ title, dates, detail, plan, form, isFinish }) => (
          <MenuRow
            title={title}
            titleVariant="label"
            subtitle={detail ? `${dates}\n${detail}` : dates}
            icon={isStacked ? undefined : getIcon({ form, isFinish })}
            color={form ? 'medication' : 'textSecondary'}
            onPress={
              plan &&
              (() => router.navigate({ pathname: '/medication/plan', params: { id: plan.id } }))
            }
          />
        )}
      />
    </ScreenLayout>
  );
}
