import { isAcceptablePin } from './pinPolicy';

it.each(['123456', '012345', '567890', '654321', '543210', '098765'])(
  'rejects the sequence %s',
  (pin) => {
    expect(isAcceptablePin(pin)).toBe(false);
  },
);

it.each(['111111', '000000', '121212', '123123'])('rejects the repetition %s', (pin) => {
  expect(isAcceptablePin(pin)).toBe(false);
});

it.each(['', '49381', '4938170', '49381a'])('rejects "%s", which is not six digits', (pin) => {
  expect(isAcceptablePin(pin)).toBe(false);
});

it.each(['493817', '123457', '111112', '121213'])('accepts %s', (pin) => {
  expect(isAcceptablePin(pin)).toBe(true);
});
