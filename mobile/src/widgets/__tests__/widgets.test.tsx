import { buildEmptySnapshot } from '@cairnwell/core/companion';
import { registerWidgetTaskHandler, requestWidgetUpdate } from 'react-native-android-widget';
import { buildWidgetTree } from 'react-native-android-widget/lib/commonjs/api/build-widget-tree';
import { createWidgetService as createAndroidService } from '@/adapters/widgets.android';
import { createWidgetService as createIosService } from '@/adapters/widgets.ios';
import {
  createDose,
  createSnapshot,
  HEADER,
  NOW,
  PLAN,
} from '../../../../core/src/companion/__tests__/fixtures';
import releasedSnapshot from '../../../../core/src/companion/__tests__/snapshot-1.0.0.json';
import { iosWidgets } from '../iosWidgets';
import { WIDGET_CATALOGUE } from '../widgetCatalogue';
import { renderIosLayout } from './renderIosLayout';

jest.mock('expo-widgets', () => ({
  createWidget: (name, layout, initialProps) => ({
    name,
    layout,
    initialProps,
    updateTimeline: jest.fn(),
  }),
}));
jest.mock('react-native-android-widget', () => ({
  ...jest.requireActual('react-native-android-widget'),
  registerWidgetTaskHandler: jest.fn(),
  requestWidgetUpdate: jest.fn(),
}));
jest.mock('@react-native-async-storage/async-storage', () => {
  const values = new Map();
  return {
    createAsyncStorage: () => ({
      getItem: async (key) => values.get(key) ?? null,
      setItem: async (key, value) => values.set(key, value),
    }),
  };
});

/** Shows the timeline entry that WidgetKit would at `now`. */
async function renderOnIos(kind, snapshot, now) {
  await createIosService().publishSnapshot(snapshot);
  const { widget } = iosWidgets.find((item) => item.kind === kind);
  const { props } = widget.updateTimeline.mock.lastCall[0].findLast(({ date }) => date <= now);
  // A property list holds neither null nor undefined.
  expect(Object.values(props).filter((value) => value === null || value === undefined)).toEqual([]);
  return renderIosLayout(widget.layout, props);
}

function readAndroidWidget(element) {
  const tree = buildWidgetTree(element);
  const listTexts = (node) => [node.props.text, ...node.children.flatMap(listTexts)];
  const texts = listTexts(tree).filter(Boolean);
  expect(tree.props).toMatchObject({
    clickAction: 'OPEN_URI',
    accessibilityLabel: texts.join(', '),
  });
  return { texts, url: tree.props.clickActionData.uri };
}

/** Runs the headless task that Android starts at `now`. */
async function renderOnAndroid(kind, snapshot, now) {
  await createAndroidService().publishSnapshot(snapshot);
  jest.spyOn(Date, 'now').mockReturnValue(now);
  const renderWidget = jest.fn();
  const [handleTask] = registerWidgetTaskHandler.mock.lastCall;
  await handleTask({ widgetInfo: { widgetName: WIDGET_CATALOGUE[kind].name }, renderWidget });
  return readAndroidWidget(renderWidget.mock.lastCall[0].dark);
}

const OVERDUE_NOTE = 'Not logged. Check your leaflet or ask your clinician.';
const skippedDoses = [
  createDose('2027-03-01T20:00'),
  createDose('2027-03-08T09:00', { status: 'skipped', plannedDate: '2027-03-08' }),
];
const loggedDoses = [createDose('2027-03-08T09:00')];
const createEndedPlans = (endDate, endReason) => [{ ...PLAN, active: false, endDate, endReason }];
const discreetProfile = { discreetMode: true, showMedicineInReminders: true };

afterEach(() => jest.restoreAllMocks());

describe.each([
  ['iOS', renderOnIos],
  ['Android', renderOnAndroid],
])('%s', (_platform, renderWidget) => {
  // prettier-ignore
  test.each([
    ['medication', '03-08T11:00', {}, 'Next dose|Today, 20:00|Updated 11:00'],
    ['medication', '03-08T11:00', { profile: { showMedicineInReminders: true } }, 'Next dose|Today, 20:00|Mounjaro 7.5 mg|Updated 11:00'],
    ['medication', '03-08T20:00', {}, 'Next dose|Today, 20:00|Due, not logged yet|Updated 11:00'],
    ['medication', '03-09T20:00', {}, 'Next dose|Yesterday, 20:00|Due, not logged yet|Updated 8 Mar, 11:00'],
    ['medication', '03-09T20:01', {}, `Next dose|Overdue|${OVERDUE_NOTE}|Updated 8 Mar, 11:00`],
    ['medication', '03-10T11:00', { doses: skippedDoses }, 'Next dose|Dose skipped|Skipped on 8 March. Next reminder 15 March, 20:00|Updated 8 Mar, 11:00'],
    ['medication', '03-13T23:59', { doses: loggedDoses }, 'Next dose|Mon 15 Mar, 20:00|Updated 8 Mar, 11:00'],
    ['medication', '03-14T00:00', { doses: loggedDoses }, 'Next dose|Tomorrow, 20:00|Updated 8 Mar, 11:00'],
    ['medication', '03-08T23:59', { doses: loggedDoses }, 'Dose|Taken today, 09:00|Next: Mon 15 Mar, 20:00|Updated 11:00'],
    ['medication', '03-09T00:00', { doses: loggedDoses }, 'Next dose|Mon 15 Mar, 20:00|Updated 8 Mar, 11:00'],
    ['medication', '03-08T11:00', { plans: createEndedPlans('2027-03-02', 'paused') }, 'Next dose|Paused|No further dose is planned|Updated 11:00'],
    ['medication', '03-21T00:00', { plans: createEndedPlans('2027-03-20', 'finished') }, 'Next dose|Finished|No further dose is planned|Updated 8 Mar, 11:00'],
    ['medication', '03-08T11:00', { plans: [] }, 'Next dose|Open to set up'],
    ['medication', '03-08T11:00', { profile: discreetProfile }, 'Next dose|Today, 20:00|Updated 11:00'],
    ['weight', '03-08T11:00', { profile: discreetProfile }, 'Weight|Hidden|Open Cairnwell to see it|Updated 11:00'],
    ['water', '03-08T23:59', {}, 'Water|1,250 ml|of 2,000 ml|Updated 11:00'],
    ['water', '03-09T00:00', {}, 'Water|0 ml|of 2,000 ml|Updated 8 Mar, 11:00'],
    ['water', '03-08T11:00', { profile: { volumeUnit: 'flOz' } }, 'Water|44 fl\u00A0oz|of 70.4 fl\u00A0oz|Updated 11:00'],
    ['weight', '03-08T11:00', {}, 'Weight|13 st 9 lb|4 lb down since 10 Feb|Updated 11:00'],
    ['weight', '03-08T11:00', { profile: { weightUnit: 'kg' } }, 'Weight|86.6 kg|1.9 kg down since 10 Feb|Updated 11:00'],
    ['weight', '03-08T11:00', { readings: [] }, 'Weight|Open to set up'],
  ])('case %#: the %s widget at %s', async (kind, time, source, expectedText) => {
    expect(await renderWidget(kind, createSnapshot(source), Date.parse(`2027-${time}`))).toEqual({
      texts: expectedText.split('|'),
      url: `cairnwell:///${kind}`,
    });
  });

  test('an empty snapshot shows "Open to set up"', async () => {
    const { texts } = await renderWidget('medication', buildEmptySnapshot(HEADER), NOW);
    expect(texts).toEqual(['Next dose', 'Open to set up']);
  });

  test('a snapshot stored by 1.0.0 is still drawn', async () => {
    const { texts } = await renderWidget('medication', releasedSnapshot, NOW);
    expect(texts).toEqual(['Next dose', 'Today, 20:00', 'Updated 11:00']);
  });

  test('a switched-off tracker links to its setting', async () => {
    const snapshot = createSnapshot({ profile: { enabledFeatures: [] } });
    expect(await renderWidget('water', snapshot, NOW)).toEqual({
      texts: ['Water', 'Switched off', 'Turn it on in Settings'],
      url: 'cairnwell:///settings/trackers',
    });
  });
});

test('iOS widgets show "Open to set up" before the first launch', () => {
  const values = iosWidgets.map(
    ({ widget }) => renderIosLayout(widget.layout, widget.initialProps).texts[1],
  );
  expect(values).toEqual(['Open to set up', 'Open to set up', 'Open to set up']);
});

test('publishing redraws all three Android widgets', async () => {
  jest.spyOn(Date, 'now').mockReturnValue(NOW);
  requestWidgetUpdate.mockClear();
  await createAndroidService().publishSnapshot(createSnapshot());
  const values = requestWidgetUpdate.mock.calls.map(([{ widgetName, renderWidget }]) => [
    widgetName,
    readAndroidWidget(renderWidget().light).texts[1],
  ]);
  expect(Object.fromEntries(values)).toEqual({
    MedicationWidget: 'Today, 20:00',
    WaterWidget: '1,250 ml',
    WeightWidget: '13 st 9 lb',
  });
});
