import { testLayout } from './support';

const statuses = new Map([
  ['1', 'taken'],
  ['', 'skipped'],
] as const);

for (const header of ['Jab', 'Injected', 'Dose taken', 'Check', 'Qty']) {
  for (const [doseHeaders, doseCells] of [
    ['Medicine,Dose', 'Wegovy,0.5'],
    ['Medicine', 'Wegovy 0.5mg'],
  ]) {
    testLayout(
      `ones and blanks under "${header}" beside "${doseHeaders}" require statuses`,
      [`Date,${doseHeaders},${header}`, `2026-03-01,${doseCells},1`, `2026-03-08,${doseCells},`],
      ['2026-03-01 Wegovy 0.5 mg taken', '2026-03-08 Wegovy 0.5 mg skipped'],
      { statuses },
    );
  }
}

testLayout(
  'a 1 under "Injected" is not 1 mg',
  ['Date,Medicine,Injected', '2026-03-01,Wegovy,1'],
  ['line 2 invalid_value'],
);

testLayout(
  'a 1 under "Dose" is 1 mg, and a 1 on every dose line is not a status',
  ['Date,Medicine,Dose,Box,Kg', '2026-03-01,Wegovy,1,1,', '2026-03-02,,,,90'],
  ['2026-03-01 Wegovy 1 mg taken', '2026-03-02 90 kg'],
);

testLayout(
  'a 1 under "Dose" takes precedence over the strength of the pen',
  ['Date,Medicine,Dose,Pen', '2026-03-01,Ozempic,1,2mg'],
  ['2026-03-01 Ozempic 1 mg taken'],
);
