import type { NativeExpectations } from '../expectations';
import { appearanceExpectations } from './appearance';
import { baseExpectations } from './base';
import { locationExpectations } from './location';
import { notificationsExpectations } from './notifications';
import { speechExpectations } from './speech';
import { storageExpectations } from './storage';

export const NATIVE_AREAS: NativeExpectations[] = [
  appearanceExpectations,
  baseExpectations,
  locationExpectations,
  notificationsExpectations,
  speechExpectations,
  storageExpectations,
];
