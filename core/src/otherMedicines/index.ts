export { formatOtherMedicine } from './display';
export {
  buildMedicineDoseFields,
  listDueMedicineDoses,
  listUnloggedMedicineDoses,
  type DueMedicineDose,
} from './dueDoses';
export { listSchedulesOnDate } from './schedules';
