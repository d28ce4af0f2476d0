import { parseTypedNumber } from './numberInput';

describe('parseTypedNumber', () => {
  it.each([
    [' 35 ', 35],
    ['2.5', 2.5],
    ['2,5', 2.5],
    [',5', 0.5],
    ['2.', 2],
    ['0,750', 0.75],
    ['1/2', 0.5],
    ['2 1/2', 2.5],
    ['2½', 2.5],
    ['¾', 0.75],
    ['３５', 35],
    ['٢٫٥', 2.5],
    ['۱۲', 12],
    ['१२', 12],
  ])('parses %j as %d', (text, expectedNumber) => {
    expect(parseTypedNumber(text)).toBe(expectedNumber);
  });

  it.each([
    '',
    ' ',
    '.',
    'ten',
    '-3',
    '1e3',
    '0x10',
    '1/0',
    '1 2',
    '1,2,3',
    '1,000',
    '1.000',
    'Infinity',
  ])('refuses %j', (text) => {
    expect(parseTypedNumber(text)).toBeNull();
  });
});
