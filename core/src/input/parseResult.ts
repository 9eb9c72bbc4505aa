/** Why typed text was refused. The app has a message for each code. */
export type InputErrorCode =
  | 'required'
  | 'notANumber'
  | 'negativeNumber'
  | 'ambiguousSeparator'
  | 'tooManyDecimals'
  | 'amountTooLarge'
  | 'rateTooLarge'
  | 'quantityZero'
  | 'quantityTooLarge'
  | 'quantityTooManyDecimals'
  | 'markupTooLarge'
  | 'discountPctTooLarge'
  | 'durationFormat'
  | 'durationZero'
  | 'durationTooLong'
  | 'durationAmbiguous'
  | 'durationFractionalMinutes'
  | 'vatNumberFormat'
  | 'taxCodeFormat'
  | 'recipientCodeFormat'
  | 'emailFormat';

export type ParseResult<T> = { ok: true; value: T } | { ok: false; errorCode: InputErrorCode };

export function acceptValue<T>(value: T): ParseResult<T> {
  return { ok: true, value };
}

export function rejectInput(errorCode: InputErrorCode): ParseResult<never> {
  return { ok: false, errorCode };
}
