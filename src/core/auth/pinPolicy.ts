export const PIN_LENGTH = 6;
export const MAX_PIN_FAILURES = 5;

const ASCENDING_DIGITS = '012345678901234';
const DESCENDING_DIGITS = '987654321098765';
const REPEATED_GROUP = /^(\d{1,3})\1+$/;

/** True for a sequence (123456, 567890, 654321) and a repeated digit or group (111111, 123123). */
export function isWeakPin(pin: string): boolean {
  return (
    ASCENDING_DIGITS.includes(pin) || DESCENDING_DIGITS.includes(pin) || REPEATED_GROUP.test(pin)
  );
}

export function isAcceptablePin(pin: string): boolean {
  return pin.length === PIN_LENGTH && /^\d+$/.test(pin) && !isWeakPin(pin);
}
