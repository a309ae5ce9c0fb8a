import {likelyAddress} from './likelyAddress';

test.each([
  ['gmial.com', 'gmail.com'],
  ['intreia.pl', 'interia.pl'],
  ['wp.pll', 'wp.pl'],
])('%s was probably meant as %s', (typed, meant) => {
  expect(likelyAddress(`ola@${typed}`)).toBe(`ola@${meant}`);
});

test.each(['uw.pl', 'pw.pl', 'uj.pl', 'go2.pl', 'aon.com', 'uw.edu.pl', 'wp.pl'])(
  '%s is left alone',
  domain => expect(likelyAddress(`ola@${domain}`)).toBeUndefined(),
);
