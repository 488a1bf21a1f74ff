import assert from 'node:assert/strict';
import { test } from 'node:test';
import { identifierFault, tidyIdentifier } from './identifier.ts';

test('an ASIN has ten characters and need not start with B0', () => {
  assert.equal(identifierFault('B0SAMPLE01'), null);
  assert.equal(identifierFault('355155167X'), null);
});

test('an EAN-13 or EAN-8 with its check digit is valid', () => {
  assert.equal(identifierFault('4006381333931'), null);
  assert.equal(identifierFault('96385074'), null);
});

test('a check digit can be 0', () => {
  assert.equal(identifierFault('2000000000060'), null);
});

test('a wrong check digit is named as the fault', () => {
  assert.equal(identifierFault('4006381333932'), 'checkDigit');
  assert.equal(identifierFault('96385075'), 'checkDigit');
});

for (const text of [
  '',
  'B0SAMPLE1',
  'b0sample01',
  '036000291452',
  '40063813339310',
]) {
  test(`"${text}" has the form of no identifier`, () => {
    assert.equal(identifierFault(text), 'identifierForm');
  });
}

test('tidying drops spaces, hyphens and direction marks', () => {
  assert.equal(
    tidyIdentifier('\u200e 4 006381-333\u2011931\n'),
    '4006381333931',
  );
});

test('tidying makes letters upper case', () => {
  assert.equal(tidyIdentifier('b0sample01'), 'B0SAMPLE01');
});

test('a UPC gains a leading 0', () => {
  assert.equal(tidyIdentifier('0 36000 29145 2'), '0036000291452');
});

for (const link of [
  'https://www.amazon.de/Kornblum-Milch/dp/B0SAMPLE01/ref=sr_1_1?th=1',
  'amazon.fr/gp/product/B0SAMPLE01',
  'Guarda: https://www.amazon.it/gp/aw/d/B0SAMPLE01?psc=1',
]) {
  test(`"${link}" gives its ASIN`, () => {
    assert.equal(tidyIdentifier(link), 'B0SAMPLE01');
  });
}

test('a longer code in a link is not cut down to an ASIN', () => {
  const tidied = tidyIdentifier('https://www.amazon.de/dp/B0SAMPLE012');
  assert.equal(identifierFault(tidied), 'identifierForm');
});
