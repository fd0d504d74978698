import { findNearestPlan } from '@cairnwell/core/medication';
import { calculateSpend, formatPrice, isSupplyTracked } from '@cairnwell/core/supply';
import Package from 'lucide-react-native/icons/package';
import PackageCheck from 'lucide-react-native/icons/package-check';
import PackageOpen from 'lucide-react-native/icons/package-open';
import Wallet from 'lucide-react-native/icons/wallet';
import type { ReactElement } from 'react';
import { patchRecord, useRecords, useToday } from '@/data';
import {
  ActionButton,
  CardHeader,
  LoadingIndicator,
  MenuRow,
  ScreenLayout,
  StatusMessage,
  SurfaceCard,
  Typography,
  useIsStackedLayout,
  VirtualList,
} from '@/design';
import { useSaveChanges } from '@/features/common';
import { supplyText as text } from '@/i18n/supply';
import { openPackEditor } from '../medicationActions';
import { describeStockItem, formatPackName } from './describePack';
import { useStock } from './useStock';

const STATUS_ICONS = { open: PackageOpen, unopened: Package, finished: PackageCheck };

export function StockScreen(): ReactElement {
  const today = useToday();
  const isStacked = useIsStackedLayout();
  const saveChanges = useSaveChanges();
  const { packs, stock, isLoading } = useStock();
  const form = findNearestPlan(useRecords('medicationPlan').records, today)?.form ?? 'injection';
  const { totalPence, pricedCount } = calculateSpend(packs);

  function stopTracking(): Promise<boolean> {
    const changes = packs
      .filter(({ isFinished }) => !isFinished)
      .map(({ id }) => patchRecord('supplyPack', id, { isFinished: true }));
    return saveChanges(changes, { message: text.stopped });
  }

  return (
    <ScreenLayout
      title={text.stock}
      isScrollable={false}
      footer={<ActionButton label={text.formatAdd(form)} onPress={() => openPackEditor()} />}
    >
      <VirtualList
        items={isLoading ? [] : stock}
        getKey={({ pack }) => pack.id}
        header={
          pricedCount > 0 && (
            <SurfaceCard role="group" aria-label={text.spend}>
              <CardHeader title={text.spend} icon={Wallet} color="medication" />
              <Typography variant="display">{formatPrice(totalPence)}</Typography>
              <Typography variant="caption">
                {text.formatSpendBasis(form, pricedCount, packs.length - pricedCount)}
              </Typography>
            </SurfaceCard>
          )
        }
        renderItem={(item) => (
          <MenuRow
            title={formatPackName(item.pack)}
            titleVariant={item.status === 'finished' ? 'body' : 'label'}
            subtitle={describeStockItem(item, today)}
            icon={isStacked ? undefined : STATUS_ICONS[item.status]}
            color={item.status === 'finished' ? 'textSecondary' : 'medication'}
            onPress={() => openPackEditor(item.pack.id)}
          />
        )}
        footer={
          isSupplyTracked(packs) && (
            <ActionButton label={text.stop} variant="plain" onPress={stopTracking} />
          )
        }
        emptyContent={
          isLoading ? (
            <LoadingIndicator />
          ) : (
            <StatusMessage icon={Package} title={text.emptyStock} message={text.trackHint} />
          )
        }
      />
    </ScreenLayout>
  );
}
