export { describeSchedule } from './describeSchedule';
export { NextDoseCard, SimpleNextDoseCard } from './NextDoseCard';
