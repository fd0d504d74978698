import { findMedicineOnDate } from '@cairnwell/core/companion';
import { formatNumber } from '@cairnwell/core/numbers';
import { formatRelativeDateTime, toLocalDate } from '@cairnwell/core/time';
import { formatDrinkVolume } from '@cairnwell/core/units';
import type { ReactElement, ReactNode } from 'react';
import { palettes, type ColorName } from '@/design';
import { findUndoTarget, sumWaterMl } from '../../../fakes/watch/watchState';
import { describeDose, describeUndo } from '../../../fakes/watch/watchText';
import type { WatchPageProps } from './pageProps';

function Card(props: { title: string; color: ColorName; children: ReactNode }): ReactElement {
  return (
    <div role="group" aria-label={props.title}>
      <h3 style={{ color: palettes.dark[props.color] }}>{props.title}</h3>
      {props.children}
    </div>
  );
}

function DoseCard({ state, now, openPage }: WatchPageProps): ReactElement | null {
  const content = describeDose(state, now);
  if (!content) return null;
  const { title = 'Next dose', value, detail } = content;
  const medicine =
    state.snapshot.medication && findMedicineOnDate(state.snapshot, toLocalDate(now));
  return (
    <Card title={title} color="medication">
      <strong>{value}</strong>
      {detail && <p>{detail}</p>}
      {medicine && (
        <button className="primary" onClick={() => openPage('confirmDose')}>
          Log dose
        </button>
      )}
    </Card>
  );
}

function WaterCard({ watch, state, now }: WatchPageProps): ReactElement | null {
  const { water } = state.snapshot;
  if (!water) return null;
  const totalMl = sumWaterMl(state, now);
  return (
    <Card title="Water" color="water">
      <strong>{formatDrinkVolume(totalMl, water.unit)}</strong>
      <p>of {formatDrinkVolume(water.goalMl, water.unit)}</p>
      <progress
        aria-hidden
        value={totalMl}
        max={water.goalMl}
        style={{ color: palettes.dark.water }}
      />
      <button onClick={() => watch.device.addWater()}>
        Add {formatDrinkVolume(water.quickDrinkMl, water.unit)}
      </button>
    </Card>
  );
}

export function GlancePage(props: WatchPageProps): ReactElement {
  const { watch, state, now, openPage } = props;
  const { activity, enabledFeatures, generatedAt } = state.snapshot;
  const today = toLocalDate(now);
  const undoTarget = findUndoTarget(state, now);
  return (
    <>
      <DoseCard {...props} />
      <WaterCard {...props} />
      {undoTarget && (
        <button onClick={() => watch.device.undoLastEntry()}>
          {describeUndo(state, undoTarget)}
        </button>
      )}
      {activity?.date === today && (
        <Card title="Today" color="movement">
          {activity.steps !== null && <strong>{formatNumber(activity.steps)} steps</strong>}
          {activity.activeKcal !== null && <p>{formatNumber(activity.activeKcal)} active kcal</p>}
        </Card>
      )}
      {enabledFeatures.includes('movement') && (
        <button onClick={() => openPage('workout')}>Workout</button>
      )}
      <p>
        {state.outbox.length > 0
          ? 'Saved here. Waiting for your iPhone.'
          : `Updated: ${formatRelativeDateTime(generatedAt, today)}`}
      </p>
    </>
  );
}
