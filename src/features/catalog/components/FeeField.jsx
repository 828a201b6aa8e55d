import { TextField } from '../../../components';
import { extractDigits, formatRupiah } from '../../../utils/format';
import { MAX_FEE } from '../utils/feeRules';

/** Shows an amount as Rp25.000 while it is typed. `value` is a number of rupiah. */
export function FeeField({ value, onChange, ...props }) {
  return (
    <TextField
      inputMode="numeric"
      enterKeyHint="done"
      selectTextOnFocus
      maxLength={formatRupiah(MAX_FEE).length}
      value={formatRupiah(value)}
      onChange={text => onChange(Number(extractDigits(text)))}
      {...props}
    />
  );
}
