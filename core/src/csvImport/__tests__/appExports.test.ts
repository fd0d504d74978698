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
  { weightUnit: 'kg', waistUnit: 'cm' },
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
