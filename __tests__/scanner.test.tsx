import { beforeAll, expect, test } from '@jest/globals';
import { act, screen, waitFor } from '@testing-library/react-native';
import { Vibration } from 'react-native';
import samples from '../dev/samples.json';
import {
  launchAs,
  server,
  setUpPhone,
  tap,
  type,
} from '../dev/testing/app/phone';

const CODE = samples.priced.code;

setUpPhone();

let seller;
beforeAll(async () => {
  seller = await server.newAccount('fresh');
});

let camera;
const scanner = {
  hasPermission: () => true,
  requestPermission: async () => true,
  CameraView(props) {
    camera = props;
    return null;
  },
};

async function openCalculator(services = { scanner }) {
  await launchAs(seller, services);
  await tap('Calculator', 'tab');
}

async function scan(...reads) {
  await tap('Scan barcode');
  await screen.findByText('Hold the barcode in the frame');
  await act(async () => reads.forEach(read => camera.onRead(read)));
}

test('acceptance check 4: with the camera denied, scan explains, offers "Type instead", and the field stays editable', async () => {
  await openCalculator({});

  await tap('Scan barcode');
  await tap('Deny');
  expect(
    await screen.findByText(/needs the camera to read barcodes/),
  ).toBeOnTheScreen();
  await tap('Type instead');
  await type('ASIN or EAN', CODE);

  expect(screen.getByLabelText('ASIN or EAN')).toHaveDisplayValue(CODE);
});

test('acceptance check 5: a scanned EAN-13 fills the field and the results load', async () => {
  await openCalculator();

  await scan(CODE, CODE);

  expect(await screen.findByText(/Price €29.99/)).toBeOnTheScreen();
  expect(screen.getByLabelText('ASIN or EAN')).toHaveDisplayValue(CODE);
});

test('an accepted code vibrates once', async () => {
  await openCalculator();

  await scan(CODE, CODE, CODE, CODE);

  expect(Vibration.vibrate).toHaveBeenCalledTimes(1);
});

test.each([
  ['two different reads', [CODE, samples.gaps.code]],
  [
    'two equal reads with a wrong check digit',
    ['4006381333932', '4006381333932'],
  ],
])('%s are not accepted', async (_what, reads) => {
  await openCalculator();

  await scan(...reads);

  expect(screen.getByText('Hold the barcode in the frame')).toBeOnTheScreen();
});

test('a new scan clears the last price', async () => {
  await openCalculator();
  await type('Purchase price in €', '10');

  await scan(CODE, CODE);

  expect(
    await screen.findByLabelText('Purchase price in €'),
  ).toHaveDisplayValue('');
});

test('a UPC scanned in Purchase Edit fills its field as an EAN', async () => {
  await openCalculator();
  await tap('Purchases');
  await tap('Add purchase');

  await scan('036000291452', '036000291452');

  expect(await screen.findByDisplayValue('0036000291452')).toBeOnTheScreen();
});

test('from barcode to saved purchase takes three taps', async () => {
  const api = await server.apiOf(seller);
  await openCalculator();

  await scan(CODE, CODE);
  await type('Purchase price in €', '9,50');
  await tap('Save as purchase');
  await tap('Save');

  await waitFor(async () =>
    expect((await api.get('/purchases')).data.items).toMatchObject([
      {
        identifier: CODE,
        asin: 'B0SAMPLE01',
        quantity: 1,
        unitCostNet: '9.5000',
      },
    ]),
  );
});
