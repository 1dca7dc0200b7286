import Big from 'big.js';

/** `qty` and `vatPct` are decimal strings; `unitCents` is before VAT. */
export interface PricedLine {
  qty: string;
  unitCents: number;
  vatPct: string;
}

export interface VatShare {
  vatPct: string;
  netCents: number;
  vatCents: number;
  grossCents: number;
}

/** Halves go away from zero, so a cancellation mirrors its bill to the cent. */
function wholeCents(amount: Big): number {
  return amount.round(0, Big.roundHalfUp).toNumber() || 0;
}

export function lineTotalCents({ qty, unitCents, vatPct }: PricedLine): number {
  return wholeCents(Big(qty).times(unitCents).times(Big(vatPct).div(100).plus(1)));
}

export function invoiceTotalCents(lines: readonly PricedLine[]): number {
  return lines.reduce((sum, line) => sum + lineTotalCents(line), 0);
}

/** Highest rate first. VAT is what the lines' totals leave over their net, so the sums agree. */
export function vatByRate(lines: readonly PricedLine[]): VatShare[] {
  const rates = [...new Set(lines.map((line) => Number(line.vatPct)))].sort((a, b) => b - a);
  return rates.map((rate) => {
    const atRate = lines.filter((line) => Number(line.vatPct) === rate);
    const grossCents = invoiceTotalCents(atRate);
    const netCents = invoiceTotalCents(atRate.map((line) => ({ ...line, vatPct: '0' })));
    return { vatPct: String(rate), netCents, vatCents: grossCents - netCents, grossCents };
  });
}

export function reversedLines<Line extends PricedLine>(lines: readonly Line[]): Line[] {
  return lines.map((line) => ({ ...line, qty: Big(line.qty).neg().toFixed() }));
}
