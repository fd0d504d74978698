import { testLayout } from './support';

testLayout(
  'a scale shared by a family',
  [
    'Time,Family Members,WEIGHT (kg),BMI,BODY FAT %,LEAN BODY MASS (kg),BODY TYPE',
    '2026-11-13 13:36:13,Sam,94.9,27.1,28.1,64.9,Overweight',
    '2026-11-13 13:40:00,Alex,61.2,22,20,48,Average',
  ],
  ['2026-11-13T13:36 94.9 kg'],
  { person: 'Sam' },
);
testLayout(
  'a group column before the metric column',
  [
    'Day,Time,Group,Metric,Unit,Amount',
    '2026-08-06,7:00 AM,Weight,Weight,lbs,200',
    '2026-08-06,7:00 AM,Weight,Muscle Mass,kg,52',
    '2026-08-07,,Uncategorized,Weight (Apple Health),kg,90.1',
    '2026-08-07,,Vitals,Heart Rate,bpm,60',
  ],
  ['2026-08-06T07:00 90.72 kg', '2026-08-07 90.1 kg'],
);
testLayout(
  'camel-case headers with null cells',
  [
    'time,weight,height,bmi,fatRate,bodyWaterRate,boneMass,metabolism,muscleRate,visceralFat',
    '2026-06-01 06:10:11+0000,88.4,170.0,30.5,null,null,null,null,null,null',
  ],
  ['2026-06-01T07:10 88.4 kg'],
  { weightUnit: 'kg' },
);
testLayout(
  'columns in alphabetical order',
  [
    '"biceps","bone","calories","chest","comment","dateTime","fat","hip","lbm","muscle","waist","water","weight"',
    '0.0,3.1,0.0,0.0,,"2026-02-14 08:05",31.2,0.0,60.0,38.0,0.0,50.1,91.3',
  ],
  ['2026-02-14T08:05 91.3 kg'],
  { weightUnit: 'kg' },
);
testLayout(
  'a metadata line, several timestamps and an offset column',
  [
    'com.samsung.health.weight,6313005,12',
    'body_fat_mass,create_time,update_time,start_time,height,weight,muscle_mass,time_offset,pkg_name,',
    '30.1,2026-01-20 09:00:00.000,2026-01-21 09:00:00.000,2026-01-19 07:15:00.000,168.0,92.5,,UTC+0000,com.sec.android.app.shealth,',
  ],
  ['2026-01-19T07:15 92.5 kg'],
  { weightUnit: 'kg' },
);
testLayout(
  'daily summaries with only an average weight',
  [
    'Date,Move Minutes count,Calories (kcal),Distance (m),Step count,Average weight (kg),Max weight (kg),Min weight (kg)',
    '2026-04-01,31,2100.5,3200.1,5200,95.19999694824219,95.2,95.2',
    '2026-04-02,12,1900,1200,2200,,,',
  ],
  ['2026-04-01 95.2 kg'],
);
testLayout(
  'body measurements beside the weight',
  ['Date,Body Fat %,Hips,Neck,Waist,Weight', '2026-01-05,,112,,101,99.5', '2026-01-06,,111,,100,'],
  ['2026-01-05 99.5 kg'],
  { weightUnit: 'kg' },
);
testLayout(
  'a recorded weight beside its moving average',
  [
    'Date,Recorded,Moving Average,Weekly Rate',
    '2026-01-05,200,201.2,-1.1',
    '2026-01-06,,201.0,-1.2',
  ],
  ['2026-01-05 90.72 kg'],
  { weightUnit: 'lb' },
);
testLayout(
  'a time range in the date cell',
  ['Date,Body mass(kg)', '2026-05-04 07:10:00 - 2026-05-04 07:10:00,90.5'],
  ['2026-05-04T07:10 90.5 kg'],
);
testLayout(
  'start and finish columns',
  [
    'Start,Finish,Weight (lb),Body Mass Index (count)',
    '04-May-2026 07:00,04-May-2026 08:00,200,31',
  ],
  ['2026-05-04T07:00 90.72 kg'],
);
testLayout(
  'nutrients in mg beside the weight',
  [
    'Date/Time,Caffeine (mg),Lean Body Mass (kg),Niacin (mg),Sodium (mg),Weight & Body Mass (kg)',
    '2026-05-04 00:00:00,95,55,14,2100,90.5',
  ],
  ['2026-05-04T00:00 90.5 kg'],
);
testLayout(
  'a reminder app that mixes medicines and measurements',
  [
    'actual_date,scheduled_date,type,name,value,unit,status,note',
    '2026-02-02 08:04:00,2026-02-02 08:00:00,drug,Wegovy 0.5mg,1,injection(s),confirmed,',
    '2026-02-02 08:06:00,2026-02-02 08:00:00,measurement,Weight,97.2,kg,confirmed,',
    '2026-02-09 09:00:00,2026-02-09 08:00:00,drug,Wegovy 0.5mg,1,injection(s),rejected,',
    '2026-02-09 09:01:00,,measurement,Resting heart rate,71,bpm,confirmed,',
  ],
  [
    '2026-02-02T08:04 Wegovy 0.5 mg taken',
    '2026-02-02T08:06 97.2 kg',
    '2026-02-09T09:00 Wegovy 0.5 mg skipped',
  ],
);
testLayout(
  'a scheduled dosage beside the actual one',
  [
    'Date,Scheduled Date,Medication,Nickname,Scheduled Dosage,Dosage,Unit,Status,Archived',
    '2026-06-01 08:10:00 +0100,2026-06-01 08:00:00 +0100,Mounjaro,Weekly,5,2.5,mg,Taken,No',
    '2026-06-02 08:10:00 +0100,2026-06-02 08:00:00 +0100,Ramipril,Heart,5,5,mg,Skipped,No',
  ],
  ['2026-06-01T08:10 Mounjaro 2.5 mg taken', '2026-06-02T08:10 Ramipril 5 mg skipped'],
);
testLayout(
  'a table of injections above a table of weights',
  [
    'INJECTIONS',
    'Date,Time,Medication,Dose (mg),Site',
    '2026-03-02,20:00,Zepbound,2.5,Left thigh',
    '',
    'WEIGHT',
    'Date,Weight,Unit',
    '2026-03-03,200,lbs',
    '',
    'WATER',
    'Date,Amount,Unit',
    '2026-03-03,64,oz',
  ],
  ['2026-03-02T20:00 Zepbound 2.5 mg taken', '2026-03-03 90.72 kg'],
);
testLayout(
  'Unix milliseconds',
  ['id,timestamp,weight_kg', '1,1767600000000,90'],
  ['2026-01-05T08:00 90 kg'],
);
testLayout(
  'a unit column for each value',
  [
    'date,medication,dose,dose_unit,weight,weight_unit',
    '2026-03-02,Ozempic,250,mcg,200,lb',
    '2026-03-09,Ozempic,0.25,mg,90,kg',
  ],
  [
    '2026-03-02 Ozempic 0.25 mg taken',
    '2026-03-02 90.72 kg',
    '2026-03-09 Ozempic 0.25 mg taken',
    '2026-03-09 90 kg',
  ],
);
testLayout(
  'a profile above a table whose weight header is a unit',
  [
    'User details',
    'First name;Sam',
    'Date of birth;14/02/1975',
    'Height;168 cm',
    '',
    'Weight',
    'Date;Time;kg;BMI;Body fat;Water;Muscles;Bones',
    '21/03/2026;07:12;92,4;32,7;40,1;44,0;30,2;3,1',
  ],
  ['2026-03-21T07:12 92.4 kg'],
);
testLayout(
  'a training log has no body weights',
  [
    'Date,Workout Name,Exercise Name,Set Order,Weight (kg),Reps',
    '2026-03-02 18:00:00,Legs,Squat,1,80,5',
  ],
  [],
);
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
