import { testLayout } from './support';

testLayout(
  'a timestamp column in GMT',
  ['timestampGMT,weight (g),bmi,bodyFat', '2026-06-01T06:10:00.0,"88,400",30.5,31'],
  ['2026-06-01T07:10 88.4 kg'],
);
testLayout(
  'segmental muscle columns',
  [
    'Date,"Weight (kg)",BMI,"Body Fat (%)","Visc Fat","Muscle Mass (kg)","Physique Rating","Muscle mass - right arm"',
    '"2026-03-02 07:01:44",91.20,31.5,38.2,11.0,53.5,3,-',
  ],
  ['2026-03-02T07:01 91.2 kg'],
);
testLayout(
  'a time before a dotted month name',
  [
    'Time,Weight,BMI,Body Fat,Fat-free Body Weight,Weight control',
    '07:21 Mar.14 2026,91.2kg,31.5,38.2%,56.4kg,-20.1kg',
  ],
  ['2026-03-14T07:21 91.2 kg'],
);
testLayout(
  'stones and pounds with a combined unit suffix',
  [
    'Time of Measurement,Weight,BMI',
    '"14 Mar 2026 at 7:21:05 am",14:5.2st:lb,31.5',
    '"15 Mar 2026 at 7:21:05 am",14st:5lb,31.5',
  ],
  ['2026-03-14T07:21 91.26 kg', '2026-03-15T07:21 91.17 kg'],
);
testLayout(
  'German headers',
  ['Datum;Uhrzeit;Gewicht (kg);Körperfett (%);Muskelmasse (kg)', '14.03.26;07:21;91,2;38,2;53,5'],
  ['2026-03-14T07:21 91.2 kg'],
);
testLayout(
  'a trend column before the scale weight',
  [
    'Date,Trend Weight (kg),Scale Weight (kg),Expenditure',
    '3/14/2026,91.8,91.2,2300',
    '3/15/2026,91.7,,2300',
  ],
  ['2026-03-14 91.2 kg'],
);
testLayout(
  'a health record dump',
  [
    'type,sourceName,unit,creationDate,startDate,endDate,value',
    'BodyMassIndex,Scale,count,2026-03-15 09:00:00 +0000,2026-03-14 07:21:00 +0000,2026-03-14 07:21:00 +0000,31.5',
    'BodyMass,Scale,st,2026-03-15 09:00:00 +0000,2026-03-14 07:21:00 +0000,2026-03-14 07:21:00 +0000,14.5',
    'LeanBodyMass,Scale,kg,2026-03-15 09:00:00 +0000,2026-03-14 07:21:00 +0000,2026-03-14 07:21:00 +0000,56',
  ],
  ['2026-03-14T07:21 92.08 kg'],
  { weightUnit: 'st' },
);
testLayout(
  'a measurement column with a value and a unit',
  [
    'Date,Time,Measurement,Value,Unit,Comment',
    '2026-03-14,07:21:00,Bodyweight,91.2,kgs,',
    '2026-03-14,07:22:00,Neck,38,cm,',
  ],
  ['2026-03-14T07:21 91.2 kg'],
);
testLayout(
  'a form whose timestamp is the submission time',
  [
    'Timestamp,Date of weigh-in,What is your weight today? (kg)',
    '16/03/2026 21:10:44,14/03/2026,91.2',
  ],
  ['2026-03-14 91.2 kg'],
);
testLayout(
  'a database with a title column called Name',
  [
    'Name,Date,Dose,Medication,Site,Weight (lbs)',
    'Week 1,"March 14, 2026 8:00 PM (GMT)",2.5 mg,Mounjaro,Left thigh,200',
    'Week 2,"March 21, 2026",2.5 mg,Mounjaro,Right thigh,',
  ],
  [
    '2026-03-14T20:00 Mounjaro 2.5 mg taken',
    '2026-03-14T20:00 90.72 kg',
    '2026-03-21 Mounjaro 2.5 mg taken',
  ],
);
testLayout(
  'one table with a column set for each record type',
  [
    'record_type,logged_at,medication_name,dose_mg,injection_site,weight_kg,side_effect,skipped',
    'injection,2026-03-14T20:00:00Z,Wegovy,0.5,abdomen,,,false',
    'weight,2026-03-15T07:00:00Z,,,,91.2,,',
    'side_effect,2026-03-15T09:00:00Z,Wegovy,0.5,,,nausea,',
    'injection,2026-03-21T20:00:00Z,Wegovy,0.5,,,,true',
  ],
  [
    '2026-03-14T20:00 Wegovy 0.5 mg taken',
    '2026-03-15T07:00 91.2 kg',
    '2026-03-21T20:00 Wegovy 0.5 mg skipped',
  ],
);
testLayout(
  'a dose beside its volume and concentration',
  [
    'Date,Compound,Concentration (mg/mL),Volume (mL),Units,Dose,Route',
    '2026-03-14,Tirzepatide,10,0.25,25,2.5,SubQ',
  ],
  ['2026-03-14 Tirzepatide 2.5 mg taken'],
);
testLayout(
  'scheduled and actual times in their own columns',
  [
    'Date,Medicine,Strength,Quantity,Scheduled time,Time taken',
    '14/03/2026,Rybelsus,7 mg,2 tablets,07:00,07:12',
    '15/03/2026,Rybelsus,7 mg,1 tablet,07:00,',
  ],
  ['2026-03-14T07:12 Rybelsus 14 mg taken', '2026-03-15T07:00 Rybelsus 7 mg skipped'],
);
testLayout(
  'dates as programming languages print them',
  [
    'when,kg',
    'Sat Jun 13 2026 07:21:00 GMT+0100 (British Summer Time),91.2',
    'Sun Jun 14 07:21:00 BST 2026,91',
    '"Mon, 15 Jun 2026 06:21:00 GMT",90.8',
  ],
  ['2026-06-13T07:21 91.2 kg', '2026-06-14T07:21 91 kg', '2026-06-15T07:21 90.8 kg'],
);
testLayout(
  'a sensor history',
  [
    'entity_id,state,last_changed',
    'sensor.scale_weight,91.2,2026-03-14T07:21:00.000Z',
    'sensor.scale_muscle_mass,53,2026-03-14T07:21:00.000Z',
  ],
  ['2026-03-14T07:21 91.2 kg'],
  { weightUnit: 'kg' },
);
testLayout(
  'the app’s own export, with offsets and escaped cells',
  [
    'date,type,value,unit,medication,status',
    '2026-03-14T22:00:00+04:00,dose,2.5,mg,Mounjaro,taken',
    "2026-03-21,dose,0.25,mg,'=Trial pen,skipped",
    "2026-03-22,dose,1,mg,'@home mix,taken",
    '2026-03-23,dose,1,mg,Wegovy 2.4mg pen,taken',
    '2026-03-24T23:30:00-05:00,weight,91.171,kg,,',
  ],
  [
    '2026-03-14T22:00 Mounjaro 2.5 mg taken',
    '2026-03-21 =Trial pen 0.25 mg skipped',
    '2026-03-22 @home mix 1 mg taken',
    '2026-03-23 Wegovy 2.4mg pen 1 mg taken',
    '2026-03-24T23:30 91.17 kg',
  ],
);
testLayout(
  'a medication log with one dose column and a taken-at time',
  [
    'Medication Name,Dosage,Form,Scheduled At,Taken At,Status,Reason',
    'Saxenda,1.2 mg,Injection,2026-03-14T08:00:00,2026-03-14T08:09:00,TAKEN,',
    'Saxenda,1.2 mg,Injection,2026-03-15T08:00:00,,NOT_TAKEN,Forgot',
  ],
  ['2026-03-14T08:09 Saxenda 1.2 mg taken', '2026-03-15T08:00 Saxenda 1.2 mg skipped'],
);
testLayout(
  'a weight in three units',
  [
    'Entry Date,Weight (lbs),Weight (kg),Weight (st),Goal Weight (kg)',
    '2026/03/14,200,90.7,14.3,75',
  ],
  ['2026-03-14 90.72 kg'],
);
testLayout(
  'a generic name in brackets',
  [
    'Injection Date,Injection Time,Drug,Dose Amount,Dose Unit,Injection Site',
    '03/14/2026,8:05 PM,Mounjaro (tirzepatide),7.5,mg,Abdomen',
  ],
  ['2026-03-14T20:05 Mounjaro (tirzepatide) 7.5 mg taken'],
);
testLayout(
  'a report with a date range above it',
  [
    'Weight report',
    'Name:,Sam Example',
    'Date range:,01/03/2026,31/03/2026',
    'Unit:,kg',
    '',
    'Measurement Date,Timezone,Weight,Body Fat,Device',
    '02/03/2026 07:00,Europe/London,91.2,38,BF511',
  ],
  ['2026-03-02T07:00 91.2 kg'],
);
testLayout(
  'a patient record with a test name and a result',
  [
    'Date,Test,Result,Units,Recorded by',
    '14-Mar-2026,Body weight,91.2,Kg,Nurse A',
    '14-Mar-2026,Body mass index,31.5,kg/m2,Nurse A',
    '14-Mar-2026,HbA1c,41,mmol/mol,Lab',
  ],
  ['2026-03-14 91.2 kg'],
);
testLayout(
  'compact dates and times',
  ['date,time,weight(kg),fat', '20260314,0721,91.2,38'],
  ['2026-03-14T07:21 91.2 kg'],
);
testLayout(
  'a diabetes diary',
  [
    'Date,Time,Blood Sugar (mmol/L),Insulin Injection Units,Body weight (kg),Note',
    '"Mar 14, 2026",7:21:00 AM,6.1,12,91.2,',
  ],
  ['2026-03-14T07:21 91.2 kg'],
);
testLayout(
  'a name and strength with a dash',
  [
    'Logged,Treatment,Site',
    '2026-03-14 20:00,Wegovy® - 0.25mg,Thigh',
    '2026-03-21 20:00,Wegovy (0.5 mg),Thigh',
  ],
  ['2026-03-14T20:00 Wegovy 0.25 mg taken', '2026-03-21T20:00 Wegovy 0.5 mg taken'],
);
testLayout(
  'numbered users',
  [
    'User,Date,Time,Weight kg',
    '1,14/03/2026,07:21,91.2',
    '2,14/03/2026,07:25,61',
    '1,15/03/2026,07:21,91',
  ],
  ['2026-03-14T07:25 61 kg'],
  { person: '2' },
);
testLayout(
  'a source type beside a weight column',
  [
    'Date,Type,Weight,Unit,Source',
    '2026-03-14,Manual,91.2,kg,App',
    '2026-03-15,Smart scale,200,lb,Scale',
  ],
  ['2026-03-14 91.2 kg', '2026-03-15 90.72 kg'],
);
