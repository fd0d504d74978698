import type { NativeExpectations } from '../expectations';
import { accountsExpectations } from './accounts';
import { appearanceExpectations } from './appearance';
import { appLockExpectations } from './appLock';
import { baseExpectations } from './base';
import { cameraExpectations } from './camera';
import { healthExpectations } from './health';
import { locationExpectations } from './location';
import { notificationsExpectations } from './notifications';
import { speechExpectations } from './speech';
import { storageExpectations } from './storage';
import { watchExpectations } from './watch';
import { widgetsExpectations } from './widgets';

export const NATIVE_AREAS: NativeExpectations[] = [
  accountsExpectations,
  appearanceExpectations,
  appLockExpectations,
  baseExpectations,
  cameraExpectations,
  healthExpectations,
  locationExpectations,
  notificationsExpectations,
  speechExpectations,
  storageExpectations,
  watchExpectations,
  widgetsExpectations,
];
