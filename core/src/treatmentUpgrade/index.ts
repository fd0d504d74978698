export { upgradeTreatmentRecords } from './upgradeRecords';
