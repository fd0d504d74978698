export { listDependentVersions, listMissingPlanVersions } from './deviceCorrections';
export { upgradeTreatmentRecords } from './upgradeRecords';
