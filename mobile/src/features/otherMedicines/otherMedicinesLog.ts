import { formatOtherMedicine } from '@cairnwell/core/otherMedicines';
import { trackerIcons } from '@/design';
import type { TrackerLog } from '@/features/common';
import { trackerNames } from '@/i18n/common';
import { otherMedicinesText as text } from '@/i18n/otherMedicines';

const icon = trackerIcons.otherMedicines;

export const otherMedicinesLog: TrackerLog = {
  tiles: [
    {
      title: text.genericName,
      icon,
      getHref: (date) => ({ pathname: '/medicines', params: { date } }),
    },
  ],
  links: [{ title: trackerNames.otherMedicines, icon, href: '/medicines' }],
  entities: ['medicineDose'],
  listEntries: (getRecords) =>
    getRecords('medicineDose').map((dose) => ({
      id: dose.id,
      time: { timestamp: dose.at, utcOffsetMinutes: dose.utcOffsetMinutes },
      icon,
      title: formatOtherMedicine(dose),
      details: text.statuses[dose.status],
      discreetTitle: text.discreetTitles[dose.status],
      href: { pathname: '/medicines/entry', params: { id: dose.id } },
    })),
};
