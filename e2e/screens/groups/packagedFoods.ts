import { UNKNOWN_BARCODE } from '../../../dev/demoProducts';
import { goOffline } from '../../support';
import { getDemoBarcode, scanCode } from '../../support/scanner';
import { NEW_ACCOUNT } from '../accounts';
import type { ScreenGroup, Step } from '../screenState';
import { fillField, setPermission, waitForSheetToClose } from '../steps';

function scanBarcode(barcode: string): Step {
  return (page) => scanCode(page, barcode);
}

/** Unlike a request that a route holds, this one neither times out nor counts as pending work. */
const suspendNextLookup: Step = (page) =>
  page.evaluate(() => {
    const { network } = window.cairnwellPreview;
    const { fetch: sendRequest } = network;
    network.fetch = (url, init) => {
      if (!url.includes('/products/')) return sendRequest(url, init);
      network.fetch = sendRequest;
      return new Promise(() => undefined);
    };
  });
const injectCameraFailure: Step = (page) =>
  page.evaluate(() =>
    window.cairnwellPreview.barcodeScanner.state.setState({ source: { type: 'failure' } }),
  );

// prettier-ignore
export const PACKAGED_FOOD_GROUPS: readonly ScreenGroup[] = [
  { name: 'packaged-scan', account: NEW_ACCOUNT, states: [
    { name: 'scan-explainer', path: '/food/scan' },
    { name: 'scan-camera', steps: ['Continue'] },
    { name: 'scan-product', steps: [scanBarcode(getDemoBarcode('yoghurt'))], expectedText: '142 kcal' },
    { name: 'scan-servings', steps: ['Add and scan another', waitForSheetToClose, scanBarcode(getDemoBarcode('granola'))], expectedText: '199 kcal' },
    { name: 'scan-correction', steps: ['Doesn’t match the label?'] },
    { name: 'scan-label-question', steps: [fillField('Fat', '90'), 'Save'], expectedText: 'Are these figures right?' },
  ] },
  { name: 'packaged-failures', account: NEW_ACCOUNT, states: [
    { name: 'scan-unknown', path: '/food/scan', steps: ['Continue', scanBarcode(UNKNOWN_BARCODE)], expectedText: 'We don’t know this one yet.' },
    { name: 'scan-looking-up', steps: ['Close', waitForSheetToClose, suspendNextLookup, scanBarcode(getDemoBarcode('tofu'))], expectedText: 'Enter the label instead' },
    { name: 'scan-number', steps: ['Type it', fillField('Barcode number', '12345678'), 'Find it'], expectedText: 'Check the number.' },
    { name: 'scan-offline', steps: [goOffline, fillField('Barcode number', UNKNOWN_BARCODE), 'Find it'], expectedText: 'You seem to be offline' },
    { name: 'scan-unavailable', steps: ['Close', waitForSheetToClose, injectCameraFailure], expectedText: 'The camera didn’t start' },
  ] },
  { name: 'packaged-search', account: NEW_ACCOUNT, states: [
    { name: 'food-branded', path: '/food/search', steps: [fillField('Search foods', 'granola')], expectedText: 'Honey and almond granola' },
    { name: 'food-branded-offline', steps: [goOffline, fillField('Search foods', 'Larkfield')], expectedText: 'can’t be searched just now' },
    { name: 'scan-denied', steps: [setPermission('camera', 'denied'), 'Scan a barcode'], expectedText: 'The camera is switched off' },
  ] },
];
