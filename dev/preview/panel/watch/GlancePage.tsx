import { formatNumber } from '@cairnwell/core/numbers';
import { formatRelativeDateTime, toLocalDate } from '@cairnwell/core/time';
import { formatDrinkVolume } from '@cairnwell/core/units';
import type { ReactElement, ReactNode } from 'react';
import { palettes, type ColorName } from '@/design';
import { describeMedication } from '@/widgets/widgetContent';
import { findUndoTarget, getDoseTimes, sumWaterMl } from '../../../fakes/watch/watchState';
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
  const { medication } = state.snapshot;
  if (!medication) return null;
  const times = getDoseTimes(state);
  const { value, detail } = times
    ? describeMedication({ ...medication, times }, now)
    : { value: 'Dose logged', detail: 'Open Cairnwell on your iPhone for the next one.' };
  return (
    <Card title="Next dose" color="medication">
      <strong>{value}</strong>
      {detail && <p>{detail}</p>}
      <button className="primary" onClick={() => openPage('confirmDose')}>
        Log dose
      </button>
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
          Undo last {undoTarget.entity === 'doseEntry' ? 'dose' : 'drink'}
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
