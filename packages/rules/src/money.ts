import Big from 'big.js';

/** Two decimals, half away from zero. */
export function roundMoney(value: Big.BigSource): string {
  const rounded = new Big(value).round(2, Big.roundHalfUp);
  return rounded.eq(0) ? '0.00' : rounded.toFixed(2);
}

export function lineAmount(quantity: string | number, unitPrice: string): string {
  return roundMoney(new Big(quantity).times(unitPrice));
}

export function sumMoney(amounts: readonly string[]): string {
  return roundMoney(amounts.reduce((sum, amount) => sum.plus(amount), new Big(0)));
}
