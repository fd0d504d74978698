import type { Workout } from '@cairnwell/core/entities';
import Route from 'lucide-react-native/icons/route';
import { useEffect, useState, type ReactElement } from 'react';
import { useActiveSession, useRecord } from '@/data';
import { NoticeBanner } from '@/design';
import { reportActionFailure } from '@/features/common';
import { saveImportedRoute, useHealthStatus } from '@/features/health';
import { movementText } from '@/i18n/movement';
import { useServices } from '@/services';
import { RouteMapCard } from '../RouteMapCard';

/** Reads a route that the import has not stored, and offers the prompt where one is required. */
function RouteImporter({
  id,
  externalId,
}: {
  id: string;
  externalId: string;
}): ReactElement | null {
  const { store } = useActiveSession();
  const { healthStore, crashReporter } = useServices();
  const [isConsentRequired, setIsConsentRequired] = useState(false);

  useEffect(() => {
    healthStore
      .readRoutePoints(externalId)
      .then((route) =>
        route === 'consentRequired'
          ? setIsConsentRequired(true)
          : saveImportedRoute(store, id, route),
      )
      .catch((error: unknown) => crashReporter.reportError(error));
  }, [healthStore, crashReporter, store, id, externalId]);

  function requestRoutePoints(): Promise<void> {
    return healthStore
      .requestRoutePoints(externalId)
      .then((route) => saveImportedRoute(store, id, route))
      .catch((error: unknown) => reportActionFailure(crashReporter, error));
  }

  if (!isConsentRequired) return null;
  return (
    <NoticeBanner
      icon={Route}
      message={movementText.detail.routeConsent}
      action={{ label: movementText.detail.showRoute, onPress: requestRoutePoints }}
    />
  );
}

/** Shows the first route among the `records` of one workout. */
export function WorkoutRouteView({
  records,
}: {
  records: readonly Workout[];
}): ReactElement | null {
  const [workout, ...otherRecords] = records;
  const { record: route, isLoading } = useRecord('workoutRoute', workout?.id);
  const hasAccess = useHealthStatus(({ access }) => access === 'granted');
  if (route) return <RouteMapCard points={route.points} />;
  if (!workout || isLoading) return null;
  return (
    <>
      {hasAccess && workout.externalId !== null && (
        <RouteImporter id={workout.id} externalId={workout.externalId} />
      )}
      <WorkoutRouteView records={otherRecords} />
    </>
  );
}
