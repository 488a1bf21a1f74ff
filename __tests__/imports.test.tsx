import { beforeEach, expect, test } from '@jest/globals';
import { screen, waitFor } from '@testing-library/react-native';
import { launchAs, server, setUpPhone, tap } from '../dev/testing/app/phone';
import { makeCii } from '../dev/testing/documents/eInvoice';
import { PUZZLES } from '../dev/testing/documents/invoice';
import samples from '../dev/samples.json';

const FROTHERS = { ...PUZZLES, ean: samples.priced.code };

setUpPhone();

let seller;
beforeEach(async () => {
  seller = await server.newAccount('fresh');
});

async function importInvoice(invoice) {
  await launchAs(seller, {
    pickers: { file: async () => new Blob([makeCii(invoice)]) },
  });
  await tap('More', 'tab');
  await tap('Purchases');
  await tap('Import invoice');
  await tap('Choose a file');
}

test('an imported line arrives in Purchase Edit prefilled and marked for review', async () => {
  await importInvoice({ lines: [FROTHERS] });
  await screen.findByText(/adds up to the printed total/);

  await tap('12 × €7.50');

  expect(await screen.findByLabelText(/Unit cost/)).toHaveDisplayValue('7.50');
  expect(screen.getAllByText('Check')).not.toHaveLength(0);
});

async function openLineOfGoodsSavedAtTheShelf() {
  const api = await server.apiOf(seller);
  await api.post('/purchases', {
    identifier: 'B0SAMPLE01',
    quantity: 12,
    unitCostNet: '7.40',
    vatRate: '0.19',
    date: '2026-03-04',
  });
  await importInvoice({ lines: [FROTHERS] });
  await screen.findByText(/adds up to the printed total/);
  await tap('12 × €7.50');

  await screen.findByText('Recorded already?');
  return api;
}

test('a line of goods that were saved before is not confirmed without an answer', async () => {
  await openLineOfGoodsSavedAtTheShelf();

  await tap('Save');

  expect(
    await screen.findAllByText(/Say whether you have recorded/),
  ).not.toHaveLength(0);
});

test('a line can replace the purchase that was saved at the shelf', async () => {
  const api = await openLineOfGoodsSavedAtTheShelf();

  await tap('Replace 12 × €7.40', 'radio');
  await tap('Save');

  await waitFor(async () =>
    expect((await api.get('/purchases')).data.items).toMatchObject([
      { source: 'invoice', needsReview: false },
    ]),
  );
});

test('a credit note is refused with its cause', async () => {
  await importInvoice({ typeCode: '381' });

  expect(
    await screen.findByText('This is a credit note, not a purchase.'),
  ).toBeOnTheScreen();
});
