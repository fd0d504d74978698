import { testLayout } from './support';

testLayout(
  'a pharmacy portal',
  [
    'Check-in date,Treatment,Pen strength,Current weight (kg),Starting weight (kg),BMI',
    '14/03/2026,Mounjaro KwikPen,5mg,91.2,104,31.5',
  ],
  ['2026-03-14 Mounjaro KwikPen 5 mg taken', '2026-03-14 91.2 kg'],
);
testLayout(
  'a food diary summary',
  [
    'Date,Calories,Fat (g),Sodium (mg),Potassium (mg),Protein (g),Exercise minutes,Weight (lbs)',
    '03/14/2026,"1,640",55,2100,3000,90,30,200',
    '03/15/2026,"1,500",50,1900,2800,85,0,',
  ],
  ['2026-03-14 90.72 kg'],
);
testLayout(
  'a blood pressure diary',
  [
    'Date,Time,SYS,DIA,Pulse,Weight,Note',
    '14 Mar 2026,07:21,128,82,70,91.2 kg,',
    '14 Mar 2026,19:21,131,84,72,,',
  ],
  ['2026-03-14T07:21 91.2 kg'],
);
testLayout(
  'reads the first of two months side by side',
  ['Date,Weight (kg),,Date,Weight (kg)', '19/01/2026,95,,16/02/2026,93'],
  ['2026-01-19 95 kg'],
);
testLayout(
  'units in square brackets',
  ['Date;Time;Body weight [kg];Body fat [%];Muscle [kg]', '14.03.2026;07:21:09;91,2;38,2;53,5'],
  ['2026-03-14T07:21 91.2 kg'],
);
testLayout(
  'a database dump with creation and deletion times',
  [
    'id,user_id,created_at,administered_at,drug,dosage_mg,deleted_at',
    '17,4,2026-03-20T10:00:00Z,2026-03-14T20:00:00Z,tirzepatide,5.0,',
    '18,4,2026-03-22T10:00:00Z,2026-03-21T20:00:00Z,tirzepatide,50.0,2026-03-22T10:01:00Z',
  ],
  ['2026-03-14T20:00 tirzepatide 5 mg taken'],
);
testLayout(
  'a diary with feelings and an injection site',
  [
    'Week No.,Date of injection,Dose taken,Injection site,Side effects,Hunger (1-10),Weight st,Weight lbs',
    '1,Friday 16th January 2026,2.5 mg,Left tummy,Felt sick,4,16,2',
  ],
  ['2026-01-16 Mounjaro 2.5 mg taken', '2026-01-16 102.51 kg'],
  { drugName: 'Mounjaro' },
);
testLayout(
  'a medicine stated above the table',
  ['Medication:,Wegovy', 'Height:,5ft 6', '', 'Date,Dose (mg)', '16/01/2026,0.25'],
  ['2026-01-16 Wegovy 0.25 mg taken'],
);
testLayout(
  'emoji in the headers',
  ['📅 Date,💉 Jab,⚖️ Weight (kg)', '16/01/2026,Wegovy 0.25mg,95'],
  ['2026-01-16 Wegovy 0.25 mg taken', '2026-01-16 95 kg'],
);
testLayout(
  'statistics below the table',
  [
    'Date,Weight (lbs),Change',
    '16/01/2026,200,',
    '23/01/2026,198,-2',
    '',
    'Starting weight,200,',
    'Current weight,198,',
    'Total loss,2,',
  ],
  ['2026-01-16 90.72 kg', '2026-01-23 89.81 kg'],
);
testLayout(
  'an empty dose column',
  ['Date,Shot,Time,Weight (kg)', '2026-01-16,,,95'],
  ['2026-01-16 95 kg'],
);
testLayout(
  'a narrow space before PM',
  ['Date,Weight (kg)', '"1/16/26, 7:05\u202FPM",95'],
  ['2026-01-16T19:05 95 kg'],
);
testLayout(
  'a weight log under a weight heading',
  ['Weight', 'Date,Value', '2026-01-16,95', '', 'Body fat', 'Date,Value', '2026-01-16,38'],
  ['2026-01-16 95 kg'],
  { weightUnit: 'kg' },
);
testLayout(
  'a tablet reminder history',
  [
    'Pill name,Dose,Date,Time,State',
    'Rybelsus,9 mg,16/01/2026,06:45,Taken on time',
    'Rybelsus,9 mg,17/01/2026,06:45,Missed',
  ],
  ['2026-01-16T06:45 Rybelsus 9 mg taken', '2026-01-17T06:45 Rybelsus 9 mg skipped'],
);
testLayout(
  'French headers',
  ['Date;Poids (kg);Masse grasse (kg);Masse osseuse (kg)', '2026-01-16 07:00:00;95,1;36,2;3,1'],
  ['2026-01-16T07:00 95.1 kg'],
);
testLayout(
  'an overall loss in stones beside the weight in stones',
  [
    'Date,St,Lb,Lost st,Lost lb,Target st,Target lb',
    '16-Jan-26,15,4,0,0,11,0',
    '23-Jan-26,15,1½,0,2½,11,0',
  ],
  ['2026-01-16 97.07 kg', '2026-01-23 95.93 kg'],
);
testLayout(
  'an abbreviated medicine',
  ['Date,Med,mgs,Wt kg', '16/1/26,MJ,2.5,95'],
  ['2026-01-16 MJ 2.5 mg taken', '2026-01-16 95 kg'],
);
testLayout(
  'a weekday column called Day before a datetime',
  ['Day,Recorded At,Weight In Pounds,Source', 'Friday,2026-01-16T07:00:00-05:00,200,Manual'],
  ['2026-01-16T07:00 90.72 kg'],
);
testLayout(
  'a dose unit in the value header of a long layout',
  [
    'Date,Entry type,Value (kg or mg),Medicine',
    '16/01/2026,Weight,95,',
    '16/01/2026,Jab,5,Mounjaro',
  ],
  ['2026-01-16 95 kg', '2026-01-16 Mounjaro 5 mg taken'],
);
testLayout(
  'a one-word header for each column in capitals',
  ['DATETIME,BODYWEIGHTKG,BODYFATPCT', '2026-01-16 07:00,95,38'],
  ['2026-01-16T07:00 95 kg'],
);
